import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutLog } from '../../domain/log/log';
import { getBoutResult } from '../../domain/log/result';
import type { BoutGroup } from '../../domain/results/daySummary';
import { useLogbook } from '../../hooks/useAppStore';
import {
  formatGroupFigures,
  formatGroupTitle,
  formatOpponentName,
  GROUP_FIGURE_NAMES,
} from '../../i18n/formatDaySummary';
import { formatBoutScore } from '../../i18n/formatLog';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { getDifferentialColor } from '../common/resultColors';
import { ResultTile } from '../common/ResultTile';
import { Icon, RowGroup, SectionHeader, Statistic, Text, Touchable } from '../ui';

function BoutRow({ bout }: { bout: BoutLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opponentName = useLogbook(({ opponents }) => formatOpponentName(bout, opponents));
  const result = getBoutResult(bout);
  const score = formatBoutScore(bout);
  const label = [opponentName, result && t(`fencing.results.${result}`), score].join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('LogDetail', { logId: bout.id })}
      style={styles.row}
    >
      {result && <ResultTile result={result} isSmall />}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {opponentName}
      </Text>
      <Text variant="figureSmall">{score}</Text>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

/** A group's pool-sheet figures above its bouts. */
export function BoutGroupCard({ group }: { group: BoutGroup }): ReactElement {
  const { t } = useTranslation();
  const figures = formatGroupFigures(group);
  const indicatorColor = getDifferentialColor(group.totals.differential);
  return (
    <>
      <SectionHeader title={formatGroupTitle(group)} />
      <RowGroup>
        <View style={styles.figures}>
          {GROUP_FIGURE_NAMES.map((name) => (
            <Statistic
              key={name}
              align="center"
              label={t(`results.summary.${name}`)}
              value={figures[name]}
              color={name === 'indicator' ? indicatorColor : 'onSurface'}
            />
          ))}
        </View>
        {group.bouts.map((bout) => (
          <BoutRow key={bout.id} bout={bout} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  name: { flex: 1 },
});
