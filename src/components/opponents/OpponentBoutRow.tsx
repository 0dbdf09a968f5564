import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutLog } from '../../domain/log/log';
import { formatShortDay } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatList';
import { formatBoutOutcome, formatBoutScore } from '../../i18n/formatLog';
import { BoutTile } from '../common/BoutTile';
import { ListRow, Text } from '../ui';

interface OpponentBoutRowProps {
  bout: BoutLog;
  todayMs: number;
}

/** A bout in one opponent's history, titled with its day. */
export const OpponentBoutRow = memo(function OpponentBoutRow({
  bout,
  todayMs,
}: OpponentBoutRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatShortDay(bout.startedAt, todayMs);
  const score = formatBoutScore(bout);
  const outcome = formatBoutOutcome(bout);
  const isDecidedByScore = score !== null && bout.winReason === null;
  const stageAndWeapon = joinDetails([
    bout.stage && t(`fencing.stages.${bout.stage}`),
    t(`fencing.weapons.${bout.weapon}`),
  ]);
  return (
    <ListRow
      label={joinDetails([day, outcome, score, stageAndWeapon])}
      title={day}
      subtitle={joinDetails([stageAndWeapon, !isDecidedByScore && outcome])}
      leading={<BoutTile bout={bout} />}
      trailing={score && <Text variant="figure">{score}</Text>}
      onPress={() => navigation.navigate('LogDetail', { logId: bout.id })}
    />
  );
});
