import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<T> extends ChoiceProps<T> {
  onClose(): void;
}

export function ChoiceSheet<T>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<T>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option, optionIndex) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={optionIndex}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={styles.option}
            >
              <Text
                variant={isSelected ? 'subheading' : 'bodyLarge'}
                color={isSelected ? 'primary' : 'onSurface'}
                style={styles.label}
              >
                {option.label}
              </Text>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  label: { flex: 1 },
});
