import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogFilter } from '../../domain/log/filter';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { buildOptions, Chip, MenuChip } from '../ui';

const KINDS = [null, 'training', 'bout'] as const;

/** Below this scaled width, a chip for each kind does not fit in one row with the other filters. */
const MIN_EXPANDED_WIDTH = 390;

interface KindFilterProps {
  value: LogFilter['kind'];
  /** Shows a single menu chip at any width. */
  isSpaceLimited: boolean;
  onChange(kind: LogFilter['kind']): void;
}

export function KindFilter({ value, isSpaceLimited, onChange }: KindFilterProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useScaledWidth() < MIN_EXPANDED_WIDTH;
  const options = buildOptions(KINDS, (kind) => t(`log.filter.kinds.${kind ?? 'all'}`));

  if (isNarrow || isSpaceLimited) {
    return (
      <MenuChip
        label={t('log.filter.kind')}
        text={value === null ? t('log.filter.kind') : undefined}
        isSelected={value !== null}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          text={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </>
  );
}
