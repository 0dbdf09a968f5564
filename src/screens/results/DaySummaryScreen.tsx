import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/common/Glyph';
import { Footer, Screen, ScrollContent, StackHeader } from '../../components/layout';
import { BoutGroupCard } from '../../components/results/BoutGroupCard';
import {
  Button,
  Card,
  EmptyState,
  ILLUSTRATION_SIZE,
  SectionHeader,
  Statistic,
  Text,
} from '../../components/ui';
import { getLogsOfDay } from '../../domain/log/day';
import { summarizeDay } from '../../domain/results/daySummary';
import { showToast } from '../../hooks/showToast';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatDay } from '../../i18n/formatDate';
import { formatDaySummary } from '../../i18n/formatDaySummary';
import { formatCount, formatMinutes } from '../../i18n/formatNumber';
import type { ScreenProps } from '../../navigation/types';

export function DaySummaryScreen({ navigation, route }: ScreenProps<'DaySummary'>): ReactElement {
  const { dayStartMs } = route.params;
  const { t } = useTranslation();
  const { shareText } = useServices();
  const todayMs = useTodayMs();
  const { logs, opponents } = useFocusedLogbook();
  const summary = useMemo(
    () => summarizeDay(getLogsOfDay(logs, dayStartMs).reverse()),
    [logs, dayStartMs],
  );
  const { boutGroups, trainingCount, trainingMinutes } = summary;

  async function shareSummary(): Promise<void> {
    try {
      await shareText(formatDaySummary(summary, dayStartMs, opponents));
    } catch {
      showToast('error', t('results.summary.shareError'));
    }
  }

  if (boutGroups.length === 0 && trainingCount === 0) {
    return (
      <Screen>
        <StackHeader title={t('results.summary.title')} />
        <EmptyState
          illustration={<Glyph name="weapon" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('results.summary.emptyTitle')}
          message={t('results.summary.emptyMessage')}
          action={{ label: t('results.summary.emptyAction'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('results.summary.title')} />
      <ScrollContent>
        <Text role="heading" variant="title">
          {formatDay(dayStartMs, todayMs)}
        </Text>
        {boutGroups.map((group) => (
          <BoutGroupCard key={`${group.weapon}-${group.isPool}`} group={group} />
        ))}
        {trainingCount > 0 && (
          <>
            <SectionHeader title={t('results.summary.training')} />
            <Card style={styles.trainingCard}>
              <Statistic
                align="center"
                label={t('results.summary.sessions')}
                value={formatCount(trainingCount)}
              />
              <Statistic
                align="center"
                label={t('results.summary.time')}
                value={formatMinutes(trainingMinutes)}
              />
            </Card>
          </>
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={t('results.summary.share')}
          icon="share-outline"
          onPress={shareSummary}
          fillsRow
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trainingCard: { flexDirection: 'row' },
});
