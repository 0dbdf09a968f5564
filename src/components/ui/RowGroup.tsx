import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Card } from './Card';

const ROW_INSET = 14;

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

/** A card that separates its children with dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `RowGroup`, for virtualised lists, where rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const { colors } = useTheme();
  const themeStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={[styles.item, themeStyle, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  group: { gap: 0, paddingVertical: 0, paddingHorizontal: ROW_INSET },
  item: { paddingHorizontal: ROW_INSET, borderLeftWidth: 1, borderRightWidth: 1 },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
