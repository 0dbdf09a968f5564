import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Stepper, Text } from '../ui';

interface StepperRowProps extends Omit<ComponentProps<typeof Stepper>, 'children'> {
  /** Replaces the plain `value`. */
  valueText?: string;
}

export function StepperRow({ valueText, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="subheading" style={styles.label}>
        {stepperProps.label}
      </Text>
      <Stepper {...stepperProps}>
        <Text variant="figure">{valueText ?? stepperProps.value}</Text>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  label: { flex: 1 },
});
