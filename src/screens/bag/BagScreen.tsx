import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GearRow } from '../../components/bag/GearRow';
import { RepairBanner } from '../../components/bag/RepairBanner';
import { Glyph } from '../../components/common/Glyph';
import { Screen, ScrollContent, TabHeader } from '../../components/layout';
import { EmptyState, ILLUSTRATION_SIZE, RowGroup, SectionHeader } from '../../components/ui';
import { groupGearByCategory } from '../../domain/gear/bag';
import { calculateGearUsage } from '../../domain/gear/usage';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatCount } from '../../i18n/formatNumber';

export function BagScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayMs = useTodayMs();
  const { gear, logs } = useFocusedLogbook();
  const groups = useMemo(() => groupGearByCategory(calculateGearUsage(gear, logs)), [gear, logs]);
  const addAction = { label: t('bag.addGear'), onPress: () => navigation.navigate('GearEditor') };

  if (gear.length === 0) {
    return (
      <Screen>
        <TabHeader title={t('bag.title')} />
        <EmptyState
          illustration={<Glyph name="mask" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('bag.empty.title')}
          message={t('bag.empty.message')}
          action={{ ...addAction, icon: 'add' }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('bag.title')} addAction={addAction} />
      <ScrollContent>
        <RepairBanner gear={gear} />
        {groups.map(({ category, usages }) => (
          <Fragment key={category}>
            <SectionHeader
              title={t(`bag.categoryGroups.${category}`)}
              detail={formatCount(usages.length)}
            />
            <RowGroup>
              {usages.map((usage) => (
                <GearRow key={usage.item.id} usage={usage} todayMs={todayMs} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
