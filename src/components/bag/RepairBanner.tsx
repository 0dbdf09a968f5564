import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GearItem } from '../../domain/gear/gearItem';
import { joinDetails } from '../../i18n/formatList';
import { Icon, ListRow, Notice, Sheet, Touchable } from '../ui';
import { GearTile } from './GearTile';

/** Opens the item that needs repair, or a list if there are several. */
export function RepairBanner({ gear }: { gear: readonly GearItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const brokenItems = gear.filter((item) => item.condition === 'needs_repair');
  const [firstItem] = brokenItems;
  if (!firstItem) return null;

  const title = t('bag.repairCount', { count: brokenItems.length });
  const openItem = (item: GearItem): void => navigation.navigate('GearDetail', { itemId: item.id });

  return (
    <>
      <Touchable
        label={title}
        onPress={() => (brokenItems.length === 1 ? openItem(firstItem) : setIsListOpen(true))}
      >
        <Notice
          icon="construct-outline"
          title={title}
          detail={joinDetails(brokenItems.map((item) => item.name))}
          trailing={<Icon name="chevron-forward" size={20} color="warning" />}
        />
      </Touchable>
      {isListOpen && (
        <Sheet title={title} onClose={() => setIsListOpen(false)}>
          <View>
            {brokenItems.map((item) => (
              <ListRow
                key={item.id}
                title={item.name}
                leading={<GearTile item={item} />}
                hasChevron
                onPress={() => openItem(item)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
