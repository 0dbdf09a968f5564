import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecentOpponents } from '../../domain/opponent/history';
import { findOpponentByName } from '../../domain/opponent/opponent';
import { useStores } from '../../hooks/useAppStore';
import { Chip, ChipGroup, Field } from '../ui';
import { OpponentSheet } from './OpponentSheet';

const MAX_CHIP_COUNT = 10;
const REDUCED_CHIP_COUNT = 5;

function prependMissingName(names: string[], name: string): string[] {
  return name === '' || names.includes(name) ? names : [name, ...names];
}

interface OpponentChipsProps {
  /** Shows fewer chips, to keep both score grids in view. */
  isSpaceLimited: boolean;
  /** The selected name, or an empty string. */
  value: string;
  onChange(name: string): void;
}

/** Recent opponents. The chips keep their positions from one result to the next. */
export function OpponentChips({
  isSpaceLimited,
  value,
  onChange,
}: OpponentChipsProps): ReactElement {
  const { t } = useTranslation();
  const { logbook } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [recentNames, setRecentNames] = useState(() => {
    const { logs, opponents } = logbook.getState();
    return getRecentOpponents(logs, opponents, MAX_CHIP_COUNT).map((opponent) => opponent.name);
  });
  const chipCount = isSpaceLimited ? REDUCED_CHIP_COUNT : MAX_CHIP_COUNT;
  const chipNames = prependMissingName(recentNames.slice(0, chipCount), value);

  function selectTypedName(typedName: string): void {
    const name = findOpponentByName(logbook.getState().opponents, typedName)?.name ?? typedName;
    setRecentNames(prependMissingName(recentNames, name));
    setIsSheetOpen(false);
    onChange(name);
  }

  return (
    <Field label={t('fencing.fencers.opp')}>
      <ChipGroup>
        {chipNames.map((name) => (
          <Chip
            key={name}
            role="radio"
            text={name}
            isSelected={name === value}
            onPress={() => onChange(name === value ? '' : name)}
          />
        ))}
        <Chip
          text={t('results.findOrAdd')}
          leadingIcon="search"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <OpponentSheet onSubmit={selectTypedName} onClose={() => setIsSheetOpen(false)} />
      )}
    </Field>
  );
}
