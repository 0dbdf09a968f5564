import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEAPONS, type Weapon } from '../../domain/fields';
import type { LogFilter } from '../../domain/log/filter';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { buildOptions, ChipGroup, MenuChip, SearchField } from '../ui';
import { KindFilter } from './KindFilter';
import { TagFilter } from './TagFilter';

interface LogFilterBarProps {
  filter: LogFilter;
  onChange(filter: LogFilter): void;
}

export function LogFilterBar({ filter, onChange }: LogFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('log.filter.search')}
        placeholder={t('log.filter.searchPlaceholder')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipGroup>
        <KindFilter
          value={filter.kind}
          isSpaceLimited={filter.tag !== null}
          onChange={(kind) => onChange({ ...filter, kind })}
        />
        <MenuChip<Weapon | null>
          label={t('fencing.weapon')}
          text={filter.weapon === null ? t('fencing.weapon') : undefined}
          isSelected={filter.weapon !== null}
          options={[
            { value: null, label: t('log.filter.allWeapons') },
            ...buildOptions(WEAPONS, (weapon) => t(`fencing.weapons.${weapon}`)),
          ]}
          value={filter.weapon}
          onChange={(weapon) => onChange({ ...filter, weapon })}
        />
        <TagFilter value={filter.tag} onChange={(tag) => onChange({ ...filter, tag })} />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
