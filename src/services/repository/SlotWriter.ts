import type { LiveBout } from '../../domain/bout/liveBout';
import type { GearItem } from '../../domain/gear/gearItem';
import type { Log } from '../../domain/log/log';
import { sortLogs } from '../../domain/log/order';
import type { Logbook } from '../../domain/logbook';
import type { Opponent } from '../../domain/opponent/opponent';
import type { Preferences } from '../../domain/preferences';
import type { LiveSession } from '../../domain/training/liveSession';
import type { Template } from '../../domain/training/template';
import type { KeyValueStorage } from '../types';
import { getLiveRecordKey, PREFERENCES_KEY, type LiveRecordName, type Slot } from './keys';
import { PagedCollection } from './PagedCollection';
import { writeValue } from './values';

interface SlotPages {
  templates: Template[][];
  logs: Log[][];
  opponents: Opponent[][];
  gear: GearItem[][];
}

const NO_PAGES: SlotPages = { templates: [], logs: [], opponents: [], gear: [] };

/** The collections and single values of one slot. */
export class SlotWriter {
  readonly templates: PagedCollection<Template>;
  readonly logs: PagedCollection<Log>;
  readonly opponents: PagedCollection<Opponent>;
  readonly gear: PagedCollection<GearItem>;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly slot: Slot,
    pages: SlotPages = NO_PAGES,
  ) {
    this.templates = new PagedCollection(storage, slot, 'templates', pages.templates);
    this.logs = new PagedCollection(storage, slot, 'logs', pages.logs);
    this.opponents = new PagedCollection(storage, slot, 'opponents', pages.opponents);
    this.gear = new PagedCollection(storage, slot, 'gear', pages.gear);
  }

  getLogbook(): Logbook {
    return {
      templates: this.templates.getRecords(),
      logs: sortLogs(this.logs.getRecords()),
      opponents: this.opponents.getRecords(),
      gear: this.gear.getRecords(),
    };
  }

  async initializeLogbook(logbook: Logbook): Promise<void> {
    await this.templates.initializeRecords(logbook.templates);
    await this.logs.initializeRecords(logbook.logs);
    await this.opponents.initializeRecords(logbook.opponents);
    await this.gear.initializeRecords(logbook.gear);
  }

  /** A cleared record is stored as null, because removing a key takes two steps on iOS. */
  saveLiveRecord(name: LiveRecordName, record: LiveBout | LiveSession | null): Promise<void> {
    return writeValue(this.storage, getLiveRecordKey(this.slot, name), record);
  }

  savePreferences(preferences: Preferences): Promise<void> {
    return writeValue(this.storage, PREFERENCES_KEY, preferences);
  }
}
