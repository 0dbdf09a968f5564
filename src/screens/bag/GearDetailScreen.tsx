import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GearOverview } from '../../components/bag/GearOverview';
import { MaintenanceEditor } from '../../components/bag/MaintenanceEditor';
import { MaintenanceList } from '../../components/bag/MaintenanceList';
import { MissingRecord } from '../../components/common/MissingRecord';
import { Footer, Screen, ScrollContent, StackHeader } from '../../components/layout';
import {
  Button,
  Card,
  ConfirmSheet,
  Icon,
  IconButton,
  ListRow,
  RowGroup,
  Text,
} from '../../components/ui';
import { toTimestamp } from '../../domain/fields';
import type { GearItem, Maintenance } from '../../domain/gear/gearItem';
import { calculateGearHistory } from '../../domain/gear/history';
import { findById } from '../../domain/records';
import { useActions, useFocusedLogbook } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

export function GearDetailScreen({ navigation, route }: ScreenProps<'GearDetail'>): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { clock, generateId } = useServices();
  const { deleteGearItem } = useActions();
  const { gear, logs } = useFocusedLogbook();
  // Keeps the item on screen between its deletion and the navigation that follows.
  const [itemToDelete, setItemToDelete] = useState<GearItem | null>(null);
  const item = itemToDelete ?? findById(gear, itemId);
  const history = useMemo(() => item && calculateGearHistory(item, logs), [item, logs]);
  const [editedEntry, setEditedEntry] = useState<Maintenance | null>(null);

  function addMaintenance(): void {
    const date = toTimestamp(clock.getTimeMs());
    setEditedEntry({ id: generateId(), date, action: 'repair', note: null });
  }

  async function deleteItem(): Promise<void> {
    const isDeleted = await deleteGearItem(itemId);
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  if (!item || !history) return <MissingRecord kind="gear" />;

  return (
    <Screen>
      <StackHeader title={t('bag.detail.title')}>
        <IconButton
          icon="create-outline"
          label={t('bag.detail.edit')}
          onPress={() => navigation.navigate('GearEditor', { itemId })}
        />
        <IconButton
          icon="trash-outline"
          label={t('bag.detail.delete')}
          onPress={() => setItemToDelete(item)}
        />
      </StackHeader>
      <ScrollContent>
        <GearOverview history={history} />
        {item.notes !== null && (
          <Card>
            <Text selectable>{item.notes}</Text>
          </Card>
        )}
        <MaintenanceList entries={item.maintenance} onSelect={setEditedEntry} />
        <RowGroup>
          <ListRow
            title={t('bag.detail.logs')}
            leading={<Icon name="reader-outline" />}
            hasChevron
            onPress={() => navigation.navigate('GearLogs', { itemId })}
          />
        </RowGroup>
      </ScrollContent>
      <Footer>
        <Button label={t('bag.maintenance.add')} icon="add" onPress={addMaintenance} fillsRow />
      </Footer>
      {editedEntry && (
        <MaintenanceEditor item={item} entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
      {itemToDelete && (
        <ConfirmSheet
          title={t('bag.detail.deleteTitle', { name: item.name })}
          message={t('bag.detail.deleteMessage')}
          confirmLabel={t('bag.detail.delete')}
          isDestructive
          onConfirm={deleteItem}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </Screen>
  );
}
