import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { preventUnitWrapping } from './preventUnitWrapping';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** The accessible name of a pressable row. Defaults to the title and subtitle. */
  label?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  label = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="subheading" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {preventUnitWrapping(subtitle)}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});
