import { Repository } from '../services/repository/Repository';
import type { Services } from '../services/types';
import type { ActionContext } from './actionContext';
import { createBoutActions, type BoutActions } from './boutActions';
import { createGearActions, type GearActions } from './gearActions';
import { clearLoggedLiveRecords } from './liveRecords';
import { createLogActions, type LogActions } from './logActions';
import { createOpponentActions, type OpponentActions } from './opponentActions';
import { createRecovery, type Recovery } from './recovery';
import { createSessionActions, type SessionActions } from './sessionActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createStores, type Stores } from './stores';
import { createTemplateActions, type TemplateActions } from './templateActions';

/** An action that returns a promise resolves to whether its writes succeeded. It never rejects. */
export type Actions = BoutActions &
  GearActions &
  LogActions &
  OpponentActions &
  SessionActions &
  SettingsActions &
  TemplateActions;

export interface AppStore {
  status: 'loaded';
  stores: Stores;
  actions: Actions;
}

function createActions(context: ActionContext): Actions {
  return {
    ...createBoutActions(context),
    ...createGearActions(context),
    ...createLogActions(context),
    ...createOpponentActions(context),
    ...createSessionActions(context),
    ...createSettingsActions(context),
    ...createTemplateActions(context),
  };
}

export async function loadAppStore(
  { storage, clock, generateId }: Pick<Services, 'storage' | 'clock' | 'generateId'>,
  onWriteError: ActionContext['onWriteError'],
): Promise<AppStore | Recovery> {
  const repository = new Repository(storage);
  const result = await repository.loadData();
  if (result.status === 'unreadable') return createRecovery(repository, result, onWriteError);

  const stores = createStores(result.data);
  const context: ActionContext = {
    stores,
    repository,
    unsavedLiveRecordNames: new Set(),
    clock,
    generateId,
    onWriteError,
  };
  // The process can terminate between storing a log and clearing its live record.
  clearLoggedLiveRecords(context, result.data.logbook.logs);
  return { status: 'loaded', stores, actions: createActions(context) };
}
