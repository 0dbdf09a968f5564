import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbook } from '../../../hooks/useAppStore';
import { GearTile } from '../../bag/GearTile';
import { ListRow, RowGroup, SectionHeader } from '../../ui';

export function GearLinks({ gearIds }: { gearIds: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useLogbook(({ gear }) => gear).filter((item) => gearIds.includes(item.id));
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('log.detail.gear')} />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<GearTile item={item} />}
            title={item.name}
            subtitle={t(`bag.categories.${item.category}`)}
            hasChevron
            onPress={() => navigation.navigate('GearDetail', { itemId: item.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
