import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/fields';
import { getRecentOpponents, searchOpponents } from '../../domain/opponent/history';
import { findOpponentByName } from '../../domain/opponent/opponent';
import { useLogbook } from '../../hooks/useAppStore';
import { spacing } from '../../theme';
import { Chip, ChipScroller, TextField, type TextFieldProps } from '../ui';

const SUGGESTION_COUNT = 8;

interface OpponentFieldProps extends Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'ref' | 'autoFocus' | 'onSubmitEditing'
> {
  isTooLong: boolean;
  /** Receives the name of a pressed suggestion. Defaults to filling or clearing the input. */
  onSelectSuggestion?(name: string): void;
}

/** A name input that suggests recent opponents, or those that match the partly typed name. */
export function OpponentField({
  isTooLong,
  onSelectSuggestion,
  ...props
}: OpponentFieldProps): ReactElement {
  const { value, onChangeText } = props;
  const { t } = useTranslation();
  const logs = useLogbook((logbook) => logbook.logs);
  const opponents = useLogbook((logbook) => logbook.opponents);
  const selectedOpponent = useMemo(() => findOpponentByName(opponents, value), [opponents, value]);
  const query = selectedOpponent ? '' : value;
  const suggestions = useMemo(
    () => getRecentOpponents(logs, searchOpponents(opponents, query), SUGGESTION_COUNT),
    [logs, opponents, query],
  );

  function selectSuggestion(name: string): void {
    if (onSelectSuggestion) onSelectSuggestion(name);
    else onChangeText(name === selectedOpponent?.name ? '' : name);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        error={isTooLong ? t('common.tooLong', { max: MAX_NAME_LENGTH }) : undefined}
        icon="person-outline"
        placeholder={t('fencing.opponentPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        isClearable
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((opponent) => (
            <Chip
              key={opponent.id}
              role="radio"
              text={opponent.name}
              isSelected={opponent === selectedOpponent}
              onPress={() => selectSuggestion(opponent.name)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
