import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INTENSITY_RANGE, RATING_NAMES, RATING_RANGE, type Log } from '../../../domain/log/log';
import { spacing } from '../../../theme';
import { Badge, Card, Icon, ListRow, RowGroup, Text, Tile } from '../../ui';
import { RatingMeter } from './RatingMeter';

interface ReviewCardProps {
  log: Log;
  onEdit(): void;
}

/** The ratings, notes and tags of `log`, or a prompt to add them. */
export function ReviewCard({ log, onEdit }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const intensity = log.kind === 'training' ? log.intensity : null;
  const hasRatings = RATING_NAMES.some((name) => log[name] !== null);
  const hasTags = log.tags.length > 0;

  if (intensity === null && !hasRatings && log.notes === null && !hasTags) {
    return (
      <RowGroup>
        <ListRow
          leading={
            <Tile tint="primary">
              <Icon name="star-outline" color="primary" />
            </Tile>
          }
          title={t('log.detail.addReview')}
          subtitle={t('log.detail.addReviewDetail')}
          hasChevron
          onPress={onEdit}
        />
      </RowGroup>
    );
  }

  return (
    <Card>
      {intensity !== null && (
        <View style={styles.meters}>
          <RatingMeter label={t('log.intensity')} rating={intensity} max={INTENSITY_RANGE.max} />
        </View>
      )}
      {hasRatings && (
        <View style={styles.meters}>
          {RATING_NAMES.map((name) => (
            <RatingMeter
              key={name}
              label={t(`fencing.ratings.${name}`)}
              rating={log[name]}
              max={RATING_RANGE.max}
            />
          ))}
        </View>
      )}
      {log.notes !== null && <Text selectable>{log.notes}</Text>}
      {hasTags && (
        <View style={styles.tags}>
          {log.tags.map((tag) => (
            <Badge key={tag} text={tag} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
