import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Icon, ListRow, RowGroup, Text, Tile } from '../ui';

interface ScoutingNoteCardProps {
  note: string | null;
  onAdd(): void;
}

export function ScoutingNoteCard({ note, onAdd }: ScoutingNoteCardProps): ReactElement {
  const { t } = useTranslation();
  if (note === null) {
    const title = t('opponents.detail.addScoutingNote');
    return (
      <RowGroup>
        <ListRow
          label={title}
          title={title}
          subtitle={t('opponents.detail.scoutingPrompt')}
          leading={
            <Tile tint="primary">
              <Icon name="add" color="primary" />
            </Tile>
          }
          onPress={onAdd}
        />
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="onSurfaceVariant">
        {t('opponents.detail.scoutingNote')}
      </Text>
      <Text selectable>{note}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
