import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Maintenance } from '../../domain/gear/gearItem';
import { sortMaintenance } from '../../domain/gear/history';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatShortDate } from '../../i18n/formatDate';
import { formatCount } from '../../i18n/formatNumber';
import { tints, type Tint } from '../../theme';
import { Card, Icon, ListRow, RowGroup, SectionHeader, Text, Tile, type IconName } from '../ui';

const ACTION_STYLES: Record<Maintenance['action'], { icon: IconName; tint: Tint }> = {
  repair: { icon: 'construct-outline', tint: 'warning' },
  replace_part: { icon: 'swap-horizontal-outline', tint: 'secondary' },
  clean: { icon: 'water-outline', tint: 'primary' },
  inspect: { icon: 'search-outline', tint: 'tertiary' },
  other: { icon: 'document-text-outline', tint: 'neutral' },
};

interface MaintenanceListProps {
  entries: readonly Maintenance[];
  onSelect(entry: Maintenance): void;
}

export function MaintenanceList({ entries, onSelect }: MaintenanceListProps): ReactElement {
  const { t } = useTranslation();
  const todayMs = useTodayMs();

  if (entries.length === 0) {
    return (
      <>
        <SectionHeader title={t('bag.maintenance.title')} />
        <Card>
          <Text color="onSurfaceVariant">{t('bag.maintenance.none')}</Text>
        </Card>
      </>
    );
  }

  return (
    <>
      <SectionHeader title={t('bag.maintenance.title')} detail={formatCount(entries.length)} />
      <RowGroup>
        {sortMaintenance(entries).map((entry) => {
          const { icon, tint } = ACTION_STYLES[entry.action];
          const action = t(`bag.maintenance.actions.${entry.action}`);
          const date = formatShortDate(entry.date, todayMs);
          return (
            <ListRow
              key={entry.id}
              title={action}
              subtitle={entry.note ?? undefined}
              label={[action, date, entry.note].filter(Boolean).join(', ')}
              leading={
                <Tile tint={tint}>
                  <Icon name={icon} color={tints[tint].foreground} />
                </Tile>
              }
              trailing={
                <Text variant="caption" color="onSurfaceVariant">
                  {date}
                </Text>
              }
              onPress={() => onSelect(entry)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
