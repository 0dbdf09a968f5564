import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_LOG_FILTER, filterLogs } from '../../domain/log/filter';
import type { Logbook } from '../../domain/logbook';
import { BackupReminder } from '../settings/BackupReminder';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../ui';
import { LogFilterBar } from './LogFilterBar';
import { LogList } from './LogList';

/** The filters and the logs that match them. Memoised, because its screen re-renders on blur. */
export const LogBrowser = memo(function LogBrowser({
  logbook,
}: {
  logbook: Logbook;
}): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_LOG_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const logs = useMemo(() => filterLogs(logbook, appliedFilter), [logbook, appliedFilter]);
  const isFiltered = logs !== logbook.logs;
  return (
    <>
      <LogFilterBar filter={filter} onChange={setFilter} />
      {logs.length > 0 ? (
        // The key returns the list to its top and its first page when the filter changes.
        <LogList
          key={JSON.stringify(appliedFilter)}
          logs={logs}
          header={isFiltered ? undefined : <BackupReminder />}
        />
      ) : (
        <EmptyState
          illustration={<Icon name="search-outline" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('log.noMatch.title')}
          message={t('log.noMatch.message')}
          action={{ label: t('log.noMatch.action'), onPress: () => setFilter(EMPTY_LOG_FILTER) }}
        />
      )}
    </>
  );
});
