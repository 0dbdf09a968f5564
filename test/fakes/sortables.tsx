import { Fragment } from 'react';
import { View } from 'react-native';
import type { SortableGridProps } from 'react-native-sortables';

function Grid<Item extends { id: string }>({ data, renderItem }: SortableGridProps<Item>) {
  return data.map((item, index) => (
    <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
  ));
}

/**
 * react-native-sortables without dragging. It needs layout and a native scroll view, which the
 * test renderer lacks. The browser tests cover dragging with the real library.
 */
export default { Grid, Handle: View };
