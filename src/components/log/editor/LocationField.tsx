import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../domain/fields';
import { getRecentLocations, selectSuggestions } from '../../../domain/log/suggestions';
import { useLogbook } from '../../../hooks/useAppStore';
import { Chip, ChipScroller, TextField } from '../../ui';
import type { LogFormProps } from './logForm';

export function LocationField({ control }: LogFormProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { ref, value, onChange } = field;
  const text = value ?? '';
  const logs = useLogbook((logbook) => logbook.logs);
  const recentLocations = useMemo(() => getRecentLocations(logs), [logs]);
  const suggestions = selectSuggestions(recentLocations, text, [text]);
  return (
    <>
      <TextField
        ref={ref}
        label={t('log.editor.location')}
        placeholder={t('log.editor.locationPlaceholder')}
        icon="location-outline"
        autoCapitalize="words"
        isClearable
        value={text}
        error={fieldState.error && t('common.tooLong', { max: MAX_NAME_LENGTH })}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((location) => (
            <Chip key={location} text={location} onPress={() => onChange(location)} />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
