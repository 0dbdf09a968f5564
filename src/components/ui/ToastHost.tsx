import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radii, SCREEN_MARGIN, shadows, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the title bar, so that a toast never covers its buttons. */
const TOP_OFFSET = 56;

interface ToastCardProps extends Pick<ToastConfigParams<unknown>, 'text1' | 'text2' | 'isVisible'> {
  icon: IconName;
  iconColor: ColorName;
}

function ToastCard({
  text1,
  text2,
  isVisible,
  icon,
  iconColor,
}: ToastCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  if (!text1) return null;
  const backgroundColor = isDark ? colors.surfaceVariant : colors.surface;
  return (
    <Touchable
      label={t('common.dismiss', { message: text1 })}
      aria-hidden={!isVisible}
      onPress={() => Toast.hide()}
      style={[styles.card, { backgroundColor, borderColor: colors.outline }]}
    >
      <Icon name={icon} size={24} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{text1}</Text>
        {text2 ? (
          <Text variant="caption" color="onSurfaceVariant">
            {text2}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="checkmark-circle" iconColor="primary" />,
  info: (params) => <ToastCard {...params} icon="information-circle" iconColor="secondary" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" iconColor="error" />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.overlay,
  },
  texts: { flex: 1 },
});
