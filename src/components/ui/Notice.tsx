import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints, useTheme, type Tint } from '../../theme';
import { Icon, type IconName } from './Icon';
import { preventUnitWrapping } from './preventUnitWrapping';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: Tint;
  trailing?: ReactNode;
}

/** A tinted message in the flow of a screen or sheet. */
export function Notice({
  title,
  detail,
  icon,
  tint = 'warning',
  trailing,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tints[tint];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={24} color={foreground} />}
      <View style={styles.texts}>
        <Text variant={detail ? 'subheading' : 'bodyStrong'} color={foreground}>
          {preventUnitWrapping(title)}
        </Text>
        {detail ? (
          <Text variant="caption" color={foreground}>
            {preventUnitWrapping(detail)}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
