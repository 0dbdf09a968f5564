import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getRecentTags, selectSuggestions } from '../../../domain/log/suggestions';
import {
  findExceededTagLimit,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  mergeTagInput,
} from '../../../domain/log/tags';
import { useLogbook } from '../../../hooks/useAppStore';
import { Chip, ChipGroup, ChipScroller, TextField } from '../../ui';
import type { LogFormProps } from './logForm';

const TAG_LIMITS = { maxCount: MAX_TAG_COUNT, maxLength: MAX_TAG_LENGTH };

export function TagsField({ control }: LogFormProps): ReactElement {
  const { t } = useTranslation();
  const { ref, value, onChange } = useController({ control, name: 'tags' }).field;
  const { confirmedTags, pendingText } = value;
  const exceededLimit = findExceededTagLimit(value);
  const logs = useLogbook((logbook) => logbook.logs);
  const recentTags = useMemo(() => getRecentTags(logs), [logs]);
  const suggestions = selectSuggestions(recentTags, pendingText, confirmedTags);

  function confirmPendingText(): void {
    if (pendingText === '') Keyboard.dismiss();
    else if (!exceededLimit) onChange({ confirmedTags: mergeTagInput(value), pendingText: '' });
  }

  function addTag(tag: string): void {
    onChange({ confirmedTags: [...confirmedTags, tag], pendingText: '' });
  }

  function removeTag(removedTag: string): void {
    onChange({ confirmedTags: confirmedTags.filter((tag) => tag !== removedTag), pendingText });
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('log.editor.tags')}
        placeholder={t('log.editor.tagsPlaceholder')}
        icon="pricetag-outline"
        autoCapitalize="none"
        submitBehavior="submit"
        value={pendingText}
        error={exceededLimit ? t(`log.editor.tagErrors.${exceededLimit}`, TAG_LIMITS) : undefined}
        onChangeText={(text) => onChange({ confirmedTags, pendingText: text })}
        onSubmitEditing={confirmPendingText}
      >
        {confirmedTags.length > 0 && (
          <ChipGroup>
            {confirmedTags.map((tag) => (
              <Chip
                key={tag}
                text={tag}
                label={t('log.editor.removeTag', { tag })}
                isSelected
                trailingIcon="close"
                onPress={() => removeTag(tag)}
              />
            ))}
          </ChipGroup>
        )}
      </TextField>
      {suggestions.length > 0 && confirmedTags.length < MAX_TAG_COUNT && (
        <ChipScroller>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              text={tag}
              label={t('log.editor.addTag', { tag })}
              leadingIcon="add"
              onPress={() => addTag(tag)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
