import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  onChange(value: number): void;
  /** Replaces the plain figure between the buttons, for example with an input. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  onChange,
  children,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValueBy(delta: number): void {
    onChange(Math.min(range.max, Math.max(range.min, value + delta)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="secondary"
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => changeValueBy(-step)}
      />
      <View aria-live="polite" style={styles.value}>
        {children ?? <Text variant="figure">{value}</Text>}
      </View>
      <IconButton
        icon="add"
        variant="secondary"
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => changeValueBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  value: { flexShrink: 1, alignItems: 'center', width: 62 },
});
