import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Weapon } from '../domain/fields';
import type { LogDraft } from '../domain/log/draft';
import type { Stage } from '../domain/log/log';

export type TabParamList = {
  Training: undefined;
  Scorer: undefined;
  Log: undefined;
  Insights: undefined;
  Bag: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TemplateEditor: { templateId: string } | undefined;
  /** Without params, shows the open session. */
  SessionRun: { templateId: string } | undefined;
  /** Edits a stored log, completes a draft, or starts blank. */
  LogEditor: { logId: string } | { draft: LogDraft } | undefined;
  LogDetail: { logId: string };
  ResultEntry: { weapon: Weapon; stage: Stage; target: number; opponentName: string } | undefined;
  DaySummary: { dayStartMs: number };
  Opponents: undefined;
  OpponentDetail: { opponentId: string };
  OpponentEditor: { opponentId: string; focusedField?: 'name' | 'scoutingNote' };
  GearEditor: { itemId: string } | undefined;
  GearDetail: { itemId: string };
  GearLogs: { itemId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}
