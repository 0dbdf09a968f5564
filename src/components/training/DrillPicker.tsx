import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TemplateDraft } from '../../domain/training/templateDraft';
import { joinDetails } from '../../i18n/formatList';
import { Icon, ListRow, RowGroup, Sheet, Tile, type IconName } from '../ui';
import { describeSegments } from './describeSegments';
import { createSuggestedDrills } from './suggestedDrills';
import { TEMPLATE_TYPE_ICONS } from './templateTypeIcons';

function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <Tile tint="primary">
      <Icon name={name} color="primary" />
    </Tile>
  );
}

/** A row that opens the list of suggested drills. */
export function DrillPicker({ onSelect }: { onSelect(drill: TemplateDraft): void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          label={t('training.drills.open')}
          title={t('training.drills.open')}
          subtitle={t('training.drills.openHint')}
          leading={<IconTile name="bulb-outline" />}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title={t('training.drills.title')}
          message={t('training.drills.message')}
          onClose={() => setIsOpen(false)}
        >
          <View>
            {createSuggestedDrills().map((drill) => (
              <ListRow
                key={drill.name}
                title={drill.name}
                subtitle={joinDetails([
                  t(`training.types.${drill.type}`),
                  describeSegments(drill.segments),
                ])}
                leading={<IconTile name={TEMPLATE_TYPE_ICONS[drill.type]} />}
                onPress={() => {
                  setIsOpen(false);
                  onSelect(drill);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
