import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/common/MissingRecord';
import { Screen, ScrollContent, StackHeader } from '../../components/layout';
import { BoutHero } from '../../components/log/detail/BoutHero';
import { GearLinks } from '../../components/log/detail/GearLinks';
import { OpponentLink } from '../../components/log/detail/OpponentLink';
import { ReviewCard } from '../../components/log/detail/ReviewCard';
import { TimelineCard } from '../../components/log/detail/TimelineCard';
import { TrainingHero } from '../../components/log/detail/TrainingHero';
import { TemplateSummary } from '../../components/log/TemplateSummary';
import { ConfirmSheet, IconButton } from '../../components/ui';
import type { Log } from '../../domain/log/log';
import { findById } from '../../domain/records';
import { useActions, useFocusedLogbook } from '../../hooks/useAppStore';
import { formatFullDate } from '../../i18n/formatDate';
import type { ScreenProps } from '../../navigation/types';

export function LogDetailScreen({ navigation, route }: ScreenProps<'LogDetail'>): ReactElement {
  const { logId } = route.params;
  const { t } = useTranslation();
  const { deleteLog } = useActions();
  const { logs, opponents } = useFocusedLogbook();
  // Keeps the log on screen between its deletion and the navigation that follows.
  const [logToDelete, setLogToDelete] = useState<Log | null>(null);
  const log = logToDelete ?? findById(logs, logId);
  if (!log) return <MissingRecord kind="log" />;

  const isBout = log.kind === 'bout';
  const opponent = isBout ? findById(opponents, log.opponentId) : undefined;
  const opponentName = opponent?.name ?? t('fencing.fencers.opp');

  function openEditor(): void {
    navigation.navigate('LogEditor', { logId });
  }

  async function deleteAndClose(): Promise<void> {
    const isDeleted = await deleteLog(logId);
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title={t(`log.kinds.${log.kind}`)}>
        <IconButton icon="create-outline" label={t('log.detail.edit')} onPress={openEditor} />
        <IconButton
          icon="trash-outline"
          label={t('log.detail.delete')}
          onPress={() => setLogToDelete(log)}
        />
      </StackHeader>
      <ScrollContent>
        {isBout ? <BoutHero log={log} opponentName={opponentName} /> : <TrainingHero log={log} />}
        {!isBout && <TemplateSummary log={log} />}
        <ReviewCard log={log} onEdit={openEditor} />
        {opponent && <OpponentLink opponent={opponent} />}
        {isBout && log.touches.length > 0 && <TimelineCard log={log} opponentName={opponentName} />}
        <GearLinks gearIds={log.gearIds} />
      </ScrollContent>
      {logToDelete && (
        <ConfirmSheet
          title={t('log.detail.deleteTitle')}
          message={t(`log.detail.deleteMessages.${log.kind}`, {
            date: formatFullDate(log.startedAt),
          })}
          confirmLabel={t('log.detail.delete')}
          isDestructive
          onConfirm={deleteAndClose}
          onClose={() => setLogToDelete(null)}
        />
      )}
    </Screen>
  );
}
