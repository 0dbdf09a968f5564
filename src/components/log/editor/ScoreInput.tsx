import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Fencer } from '../../../domain/bout/touch';
import { SCORE_RANGE } from '../../../domain/log/log';
import { parseTypedInteger } from '../../../domain/typedInteger';
import {
  fencerColors,
  MAX_FIGURE_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
  textVariants,
  useTheme,
} from '../../../theme';
import { Dot, Stepper, Text, TextInput, type TextInputHandle } from '../../ui';

interface ScoreInputProps {
  fencer: Fencer;
  value: string;
  isInvalid: boolean;
  ref: Ref<TextInputHandle>;
  onChangeText(text: string): void;
  onStep(score: number): void;
}

/** One fencer's score, typed or stepped. */
export function ScoreInput({
  fencer,
  isInvalid,
  onStep,
  ...inputProps
}: ScoreInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`log.editor.scores.${fencer}`);
  return (
    <View style={styles.column}>
      <View style={styles.label}>
        <Dot color={fencerColors[fencer]} />
        <Text
          variant="label"
          color={isInvalid ? 'error' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        >
          {label}
        </Text>
      </View>
      <Stepper
        label={label}
        value={parseTypedInteger(inputProps.value) || 0}
        range={SCORE_RANGE}
        onChange={onStep}
      >
        <TextInput
          {...inputProps}
          label={label}
          placeholder="–"
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={[styles.input, isInvalid && { color: colors.error }]}
        />
      </Stepper>
    </View>
  );
}

const { fontFamily, fontSize } = textVariants.figure;

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { fontFamily, fontSize, width: '100%', height: MIN_TOUCH_TARGET, textAlign: 'center' },
});
