import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HeadToHead } from '../../domain/opponent/headToHead';
import { formatHeadToHeadLabel } from '../../i18n/formatHeadToHead';
import { formatCount, formatSigned } from '../../i18n/formatNumber';
import {
  MAX_FIGURE_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { getDifferentialColor } from '../common/resultColors';
import { Card, CardHeader, Divider, Icon, Text, Touchable } from '../ui';
import { EmptyCard } from './EmptyCard';

const MAX_ROW_COUNT = 5;
const CHEVRON_SIZE = 16;
const COLUMNS = ['bouts', 'wins', 'losses', 'differential'] as const;
const MIN_COLUMN_WIDTHS = { bouts: '8%', wins: '14%', losses: '14%', differential: '19%' } as const;

interface CellProps {
  column: (typeof COLUMNS)[number];
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

function Cell({ column, text, variant = 'bodyStrong', color }: CellProps): ReactElement {
  return (
    <Text
      variant={variant}
      color={color}
      align="right"
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={[styles.cell, { minWidth: MIN_COLUMN_WIDTHS[column] }]}
    >
      {text}
    </Text>
  );
}

function TableHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.header}>
      <Text
        variant="label"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={styles.name}
      >
        {t('insights.headToHead.columns.opponent')}
      </Text>
      {COLUMNS.map((column) => (
        <Cell
          key={column}
          column={column}
          text={t(`insights.headToHead.columns.${column}`)}
          variant="label"
          color="onSurfaceVariant"
        />
      ))}
      <View style={styles.chevronColumn} />
    </View>
  );
}

function TableRow({ headToHead }: { headToHead: HeadToHead }): ReactElement {
  const navigation = useNavigation();
  const { opponent, loggedBoutCount, totals } = headToHead;
  return (
    <Touchable
      label={formatHeadToHeadLabel(headToHead)}
      onPress={() => navigation.navigate('OpponentDetail', { opponentId: opponent.id })}
      style={styles.row}
    >
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {opponent.name}
      </Text>
      <Cell column="bouts" text={formatCount(loggedBoutCount)} />
      <Cell column="wins" text={formatCount(totals.winCount)} />
      <Cell column="losses" text={formatCount(totals.lossCount)} />
      <Cell
        column="differential"
        text={formatSigned(totals.differential)}
        color={getDifferentialColor(totals.differential)}
      />
      <View style={styles.chevronColumn}>
        <Icon name="chevron-forward" size={CHEVRON_SIZE} color="onSurfaceVariant" />
      </View>
    </Touchable>
  );
}

interface HeadToHeadCardProps {
  /** Sorted by bout count. The card shows the first few. */
  headToHeads: readonly HeadToHead[];
}

export function HeadToHeadCard({ headToHeads }: HeadToHeadCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('insights.headToHead.title');
  if (headToHeads.length === 0) {
    return (
      <EmptyCard title={title} icon="people-outline" message={t('insights.headToHead.empty')} />
    );
  }

  return (
    <Card style={styles.card}>
      <CardHeader title={title}>
        <Touchable
          label={t('insights.headToHead.seeAllLabel')}
          onPress={() => navigation.navigate('Opponents')}
          style={styles.link}
        >
          <Text variant="bodyStrong" color="primary">
            {t('insights.headToHead.seeAll')}
          </Text>
        </Touchable>
      </CardHeader>
      <TableHeader />
      {headToHeads.slice(0, MAX_ROW_COUNT).map((headToHead) => (
        <Fragment key={headToHead.opponent.id}>
          <Divider />
          <TableRow headToHead={headToHead} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link and the rows are full-size touch targets, which supply the vertical spacing.
  card: { gap: 0, paddingVertical: spacing.xs },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingLeft: spacing.sm },
  header: { flexDirection: 'row', paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  cell: { paddingLeft: spacing.xs },
  chevronColumn: { width: CHEVRON_SIZE, marginLeft: spacing.xs, marginRight: -spacing.xs },
});
