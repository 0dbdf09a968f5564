import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupLogsByDay, type LogDay } from '../../domain/log/grouping';
import type { Log } from '../../domain/log/log';
import { useTodayMs } from '../../hooks/useTodayMs';
import { SCREEN_MARGIN, spacing, useTheme } from '../../theme';
import { useBottomInset } from '../layout';
import { RowGroupItem } from '../ui';
import { DayHeader } from './DayHeader';
import { LogRow } from './LogRow';

/** The list lays out this many logs at first, and as many more each time its end comes near. */
const PAGE_LOG_COUNT = 100;
const PRELOAD_SCREEN_COUNT = 3;

type ListItem =
  { type: 'day'; day: LogDay } | { type: Log['kind']; log: Log; isFirst: boolean; isLast: boolean };

function buildDayItems(day: LogDay): ListItem[] {
  const logItems = day.logs.map((log, logIndex) => ({
    type: log.kind,
    log,
    isFirst: logIndex === 0,
    isLast: logIndex === day.logs.length - 1,
  }));
  return [{ type: 'day', day }, ...logItems];
}

function getItemKey(item: ListItem): string {
  return item.type === 'day' ? `day:${item.day.dayStartMs}` : `log:${item.log.id}`;
}

interface LogListProps {
  /** Sorted newest first. */
  logs: readonly Log[];
  /** Scrolls with the list, above its first day. */
  header?: ReactElement;
}

/** A virtualised list of logs under sticky day headers. It spans the full screen width. */
export function LogList({ logs, header }: LogListProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const todayMs = useTodayMs();
  const paddingBottom = spacing.lg + useBottomInset();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const [minLogCount, setMinLogCount] = useState(PAGE_LOG_COUNT);
  const items = useMemo(
    () => groupLogsByDay(logs, minLogCount).flatMap(buildDayItems),
    [logs, minLogCount],
  );
  const dayIndices = useMemo(
    () => items.flatMap((item, itemIndex) => (item.type === 'day' ? itemIndex : [])),
    [items],
  );

  function loadOlderLogs(): void {
    if (minLogCount < logs.length) setMinLogCount(minLogCount + PAGE_LOG_COUNT);
  }

  const renderItem = useCallback(
    ({ item, target }: ListRenderItemInfo<ListItem>) => {
      if (item.type === 'day') {
        // The sticky header is a second copy of a header that is already in the list.
        return (
          <View aria-hidden={target === 'StickyHeader'} style={[styles.item, { backgroundColor }]}>
            <DayHeader day={item.day} todayMs={todayMs} />
          </View>
        );
      }
      return (
        <View style={styles.item}>
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <LogRow log={item.log} />
          </RowGroupItem>
        </View>
      );
    },
    [backgroundColor, todayMs],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      stickyHeaderIndices={dayIndices}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      onEndReached={loadOlderLogs}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      // Otherwise a new log is inserted out of sight, above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_MARGIN },
});
