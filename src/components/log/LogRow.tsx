import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutLog, Log, TrainingLog } from '../../domain/log/log';
import { getBoutResult } from '../../domain/log/result';
import { findById } from '../../domain/records';
import { useLogbook } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { formatTime } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatList';
import { formatBoutOutcome, formatBoutScore } from '../../i18n/formatLog';
import { formatMinutes } from '../../i18n/formatNumber';
import { BoutTile } from '../common/BoutTile';
import { ListRow, Text } from '../ui';
import { TrainingTile } from './TrainingTile';

interface RowLayoutProps {
  log: Log;
  title: string;
  subtitle: string;
  leading: ReactNode;
  figure: ReactNode;
  /** What `leading` and `figure` show, for the accessible name. */
  figureLabel: string;
}

function RowLayout({ log, figure, figureLabel, ...rowProps }: RowLayoutProps): ReactElement {
  const navigation = useNavigation();
  const time = formatTime(log.startedAt, useServices().calendar.uses24HourClock);
  return (
    <ListRow
      {...rowProps}
      label={[rowProps.title, figureLabel, rowProps.subtitle, time].join(', ')}
      trailing={
        <View style={styles.trailing}>
          {figure !== null && (
            <Text variant="figure" style={styles.figure}>
              {figure}
            </Text>
          )}
          <Text variant="caption" color="onSurfaceVariant">
            {time}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}
    />
  );
}

function BoutRow({ log }: { log: BoutLog }): ReactElement {
  const { t } = useTranslation();
  const opponent = useLogbook(({ opponents }) => findById(opponents, log.opponentId));
  const result = getBoutResult(log);
  const score = formatBoutScore(log);
  const outcome = formatBoutOutcome(log);
  return (
    <RowLayout
      log={log}
      title={opponent?.name ?? t('log.kinds.bout')}
      subtitle={joinDetails([
        t(`log.boutTypes.${log.stage ?? 'other'}`),
        t(`fencing.weapons.${log.weapon}`),
        formatMinutes(log.durationMin),
        log.winReason !== null && outcome,
      ])}
      leading={<BoutTile bout={log} />}
      figure={score}
      figureLabel={joinDetails([
        result && t(`fencing.results.${result}`),
        score ?? t('log.noScore'),
      ])}
    />
  );
}

function TrainingRow({ log }: { log: TrainingLog }): ReactElement {
  const { t } = useTranslation();
  const template = useLogbook(({ templates }) => findById(templates, log.templateId));
  const { intensity } = log;
  return (
    <RowLayout
      log={log}
      title={template?.name ?? log.focus ?? t('log.kinds.training')}
      subtitle={joinDetails([
        t('log.kinds.training'),
        t(`fencing.weapons.${log.weapon}`),
        intensity !== null && t('log.list.intensity', { intensity }),
      ])}
      leading={<TrainingTile template={template} />}
      figure={
        <>
          {log.durationMin}
          <Text variant="caption" color="onSurfaceVariant">{` ${t('log.minutesUnit')}`}</Text>
        </>
      }
      figureLabel={formatMinutes(log.durationMin)}
    />
  );
}

/** A row that opens the detail of `log`. */
export function LogRow({ log }: { log: Log }): ReactElement {
  return log.kind === 'bout' ? <BoutRow log={log} /> : <TrainingRow log={log} />;
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  // Trims the line box, so that the figure and the time align with the title and the subtitle.
  figure: { marginTop: -6, marginBottom: -3 },
});
