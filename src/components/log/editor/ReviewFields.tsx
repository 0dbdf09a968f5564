import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  INTENSITY_RANGE,
  MAX_LOG_NOTES_LENGTH,
  RATING_NAMES,
  RATING_RANGE,
} from '../../../domain/log/log';
import { spacing } from '../../../theme';
import { Card, FormTextField, SectionHeader } from '../../ui';
import type { LogFormProps } from './logForm';
import { RatingSlider } from './RatingSlider';

interface ReviewFieldsProps extends LogFormProps {
  hasIntensity: boolean;
}

export function ReviewFields({ control, hasIntensity }: ReviewFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('log.editor.review')} />
      <Card style={styles.ratings}>
        {hasIntensity && (
          <RatingSlider
            control={control}
            name="intensity"
            label={t('log.intensity')}
            max={INTENSITY_RANGE.max}
          />
        )}
        {RATING_NAMES.map((name) => (
          <RatingSlider
            key={name}
            control={control}
            name={name}
            label={t(`fencing.ratings.${name}`)}
            max={RATING_RANGE.max}
          />
        ))}
      </Card>
      <FormTextField
        control={control}
        name="notes"
        label={t('log.editor.notes')}
        placeholder={t('log.editor.notesPlaceholder')}
        errorMessage={t('common.tooLong', { max: MAX_LOG_NOTES_LENGTH })}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  ratings: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: 14 },
});
