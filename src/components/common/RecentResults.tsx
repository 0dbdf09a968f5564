import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutResult } from '../../domain/log/result';
import { ResultTile } from './ResultTile';

/** `results` is ordered oldest first. */
export function RecentResults({ results }: { results: readonly BoutResult[] }): ReactElement {
  const { t } = useTranslation();
  const resultNames = results.map((result) => t(`fencing.results.${result}`)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('fencing.recentResults', { results: resultNames })}
      style={styles.row}
    >
      {results.map((result, index) => (
        <ResultTile key={index} result={result} isSmall />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
});
