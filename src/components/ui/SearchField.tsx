import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../theme';
import { ClearButton } from './ClearButton';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="search" size={20} color="onSurfaceVariant" />
      <TextInput
        {...props}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && <ClearButton inputLabel={label} onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  input: { flex: 1, alignSelf: 'stretch' },
});
