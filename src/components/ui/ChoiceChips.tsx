import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from './Chip';
import type { ChoiceProps } from './choice';

export function ChoiceChips<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            text={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
