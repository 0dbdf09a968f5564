import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CollectionName, Logbook } from '../../domain/logbook';
import { formatCount } from '../../i18n/formatNumber';
import { spacing } from '../../theme';
import { Divider, Text, useIsCompactScreen } from '../ui';

const ROW_ORDER: readonly CollectionName[] = ['logs', 'templates', 'opponents', 'gear'];

interface CountTableProps {
  /** The last column is emphasised. */
  columns: readonly { title: string; logbook: Logbook }[];
}

function CountRow({
  collection,
  columns,
}: CountTableProps & { collection: CollectionName }): ReactElement {
  const { t } = useTranslation();
  const paddingVertical = useIsCompactScreen() ? spacing.xs : spacing.sm;
  const label = t(`backup.collections.${collection}`);
  const cells = columns.map(({ title, logbook }) => ({
    title,
    count: formatCount(logbook[collection].length),
  }));
  const value = cells.map(({ title, count }) => `${count} ${title.toLowerCase()}`).join(', ');
  return (
    <View accessible aria-label={t('common.labelledValue', { label, value })}>
      <Divider />
      <View style={[styles.row, { paddingVertical }]}>
        <Text style={styles.labelCell}>{label}</Text>
        {cells.map(({ title, count }, cellIndex) => {
          const isLast = cellIndex === cells.length - 1;
          return (
            <Text
              key={title}
              variant={isLast ? 'bodyStrong' : 'body'}
              color={isLast ? 'onSurface' : 'onSurfaceVariant'}
              align="right"
              style={styles.countCell}
            >
              {count}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

/** The record counts of one or more logbooks, side by side. */
export function CountTable({ columns }: CountTableProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.labelCell} />
        {columns.map(({ title }) => (
          <Text
            key={title}
            variant="overline"
            color="onSurfaceVariant"
            align="right"
            style={styles.countCell}
          >
            {title}
          </Text>
        ))}
      </View>
      {ROW_ORDER.map((collection) => (
        <CountRow key={collection} collection={collection} columns={columns} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: { paddingBottom: spacing.sm },
  labelCell: { flex: 1.2 },
  countCell: { flex: 1 },
});
