import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, CardHeader, Icon, Text, Tile, type IconName } from '../ui';

interface EmptyCardProps {
  title: string;
  icon: IconName;
  /** Tells the user what fills the card. */
  message: string;
  /** A control below the message. */
  children?: ReactNode;
}

/** Replaces a card that has no data. */
export function EmptyCard({ title, icon, message, children }: EmptyCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <CardHeader title={title} />
          <Text variant="caption" color="onSurfaceVariant">
            {message}
          </Text>
        </View>
        <Tile>
          <Icon name={icon} color="onSurfaceVariant" />
        </Tile>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
