import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEAPONS } from '../../../domain/fields';
import { DURATION_MINUTES_RANGE } from '../../../domain/log/log';
import { spacing } from '../../../theme';
import { DateTimeField } from '../../common/DateTimeField';
import { buildOptions, Field, FormTextField, SegmentedControl } from '../../ui';
import type { LogFormProps } from './logForm';

/** The fields that every log requires: weapon, start and duration. */
export function RequiredFields({ control }: LogFormProps): ReactElement {
  const { t } = useTranslation();
  const weapon = useController({ control, name: 'weapon' }).field;
  const startedAt = useController({ control, name: 'startedAt' }).field;
  return (
    <>
      <Field label={t('fencing.weapon')}>
        <SegmentedControl
          label={t('fencing.weapon')}
          options={buildOptions(WEAPONS, (value) => t(`fencing.weapons.${value}`))}
          value={weapon.value}
          onChange={weapon.onChange}
        />
      </Field>
      <View style={styles.row}>
        <DateTimeField
          label={t('log.editor.startedAt')}
          mode="datetime"
          value={startedAt.value}
          onChange={startedAt.onChange}
          style={styles.startedAt}
        />
        <FormTextField
          control={control}
          name="durationMin"
          label={t('log.editor.duration')}
          errorMessage={t('log.editor.durationError', { ...DURATION_MINUTES_RANGE })}
          suffix={t('log.minutesUnit')}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.duration}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  startedAt: { flexGrow: 1, flexBasis: 180 },
  duration: { flexGrow: 2, flexBasis: 90 },
});
