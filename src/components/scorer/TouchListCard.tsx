import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { BoutStatus } from '../../domain/bout/state';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { TouchList } from './TouchList';
import { useScorerLayout } from './useScorerLayout';

/** Its height is fixed, so that a new touch moves no control. */
export function TouchListCard({ status }: { status: BoutStatus }): ReactElement {
  const { t } = useTranslation();
  const { touchListHeight } = useScorerLayout();
  return (
    <Card style={[styles.card, { height: touchListHeight }]}>
      {status.touches.length === 0 ? (
        <Text color="onSurfaceVariant" align="center">
          {t('scorer.touches.empty')}
        </Text>
      ) : (
        // The key scrolls the list back to the newest touch.
        <ScrollView key={status.touches.length} contentContainerStyle={styles.content}>
          <TouchList status={status} />
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: 0, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.md },
});
