import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MS_PER_SECOND } from '../../domain/timer';
import { isSessionExpired, type LiveSession } from '../../domain/training/liveSession';
import { useActions } from '../../hooks/useAppStore';
import { useOpenSessionLog } from '../../hooks/useOpenSessionLog';
import { formatLength } from '../../i18n/formatLength';
import { formatClock } from '../../i18n/formatNumber';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { useBottomInset } from '../layout';
import { Button, Card, ConfirmSheet, Icon, Statistic, Text, Tile } from '../ui';
import { SegmentStrip } from './SegmentStrip';
import { SessionHeader } from './SessionHeader';

/** An ended session, until the user logs or discards it. */
export function SessionResult({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const { reopenSession, discardSession } = useActions();
  const openSessionLog = useOpenSessionLog();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { templateName, segments, completedSegmentIndexes, timer } = session;
  const elapsedSeconds = Math.floor(timer.accumulatedMs / MS_PER_SECOND);
  const isExpired = isSessionExpired(session);

  return (
    <>
      <SessionHeader title={templateName} subtitle={t('training.result.notLogged')} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.headline}>
          <Tile tint="primary" size={96}>
            <Icon name={isExpired ? 'checkmark' : 'flag-outline'} size={52} color="primary" />
          </Tile>
          <Text role="heading" variant="title" align="center">
            {t(isExpired ? 'training.result.complete' : 'training.result.finishedEarly')}
          </Text>
        </View>
        <Card style={styles.card}>
          <View style={styles.row}>
            <Statistic
              label={t('training.result.time')}
              value={formatClock(elapsedSeconds)}
              align="center"
            />
            <Statistic
              label={t('training.result.segmentsDone')}
              value={t('training.result.segmentsDoneValue', {
                done: completedSegmentIndexes.length,
                total: segments.length,
              })}
              align="center"
            />
          </View>
          <SegmentStrip
            segments={segments}
            isDimmed={(index) => !completedSegmentIndexes.includes(index)}
          />
        </Card>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <Button label={t('training.result.createLog')} size="large" onPress={openSessionLog} />
        <View style={styles.row}>
          {!isExpired && (
            <Button
              label={t('training.result.reopen')}
              icon="play-outline"
              variant="secondary"
              onPress={reopenSession}
              fillsRow
            />
          )}
          <Button
            label={t('training.result.discard')}
            icon="trash-outline"
            variant="secondary"
            onPress={() => setIsConfirmingDiscard(true)}
            fillsRow
          />
        </View>
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('training.result.discardTitle')}
          message={t('training.result.discardMessage', {
            name: templateName,
            duration: formatLength(elapsedSeconds),
          })}
          confirmLabel={t('training.result.discardConfirm')}
          isDestructive
          onConfirm={discardSession}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: SCREEN_MARGIN },
  headline: { alignItems: 'center', gap: spacing.lg },
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
