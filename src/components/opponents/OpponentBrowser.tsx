import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { searchHeadToHeads, type HeadToHead } from '../../domain/opponent/headToHead';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { EmptyState, Icon, ILLUSTRATION_SIZE, SearchField, SectionHeader } from '../ui';
import { OpponentRow } from './OpponentRow';
import { RowList } from './RowList';

interface OpponentBrowserProps {
  headToHeads: readonly HeadToHead[];
}

/** The search field above the opponents that match it. */
export function OpponentBrowser({ headToHeads }: OpponentBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchHeadToHeads(headToHeads, query), [headToHeads, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('opponents.search')}
          placeholder={t('opponents.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length > 0 ? (
        <RowList
          // The key returns the list to its top when the query changes.
          key={query}
          items={matches}
          keyExtractor={({ opponent }) => opponent.id}
          renderRow={(headToHead) => <OpponentRow headToHead={headToHead} />}
          ListHeaderComponent={
            <SectionHeader
              title={t('opponents.opponentCount', { count: matches.length })}
              detail={t('opponents.detail.record')}
            />
          }
        />
      ) : (
        <EmptyState
          illustration={<Icon name="search-outline" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('opponents.noMatch.title')}
          message={t('opponents.noMatch.message')}
          action={{ label: t('opponents.noMatch.action'), onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
