import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbook } from '../../../hooks/useAppStore';
import { Glyph } from '../../common/Glyph';
import { ListRow, RowGroup, SectionHeader, Tile } from '../../ui';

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
            leading={
              <Tile>
                <Glyph name={item.category} />
              </Tile>
            }
            title={item.name}
            hasChevron
            onPress={() => navigation.navigate('GearDetail', { itemId: item.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
