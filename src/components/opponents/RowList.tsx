import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { useBottomInset } from '../layout';
import { RowGroupItem } from '../ui';

interface RowListProps<T> extends Pick<
  FlashListProps<T>,
  'keyExtractor' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  items: readonly T[];
  renderRow(item: T): ReactElement;
}

/** A virtualised `RowGroup` that fills the rest of a screen. */
export function RowList<T>({ items, renderRow, ...listProps }: RowListProps<T>): ReactElement {
  const paddingBottom = spacing.sm + useBottomInset();
  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      // Otherwise rows inserted at the start end up above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
