import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getCurrentSegment,
  getSegmentElapsedMs,
  type SessionState,
} from '../../domain/training/liveSession';
import type { Segment } from '../../domain/training/template';
import { useSessionSeconds, useSessionStatus } from '../../hooks/useSession';
import { joinDetails } from '../../i18n/formatList';
import { formatClock } from '../../i18n/formatNumber';
import { radii, SCREEN_MARGIN, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

const STATE_ICONS: Record<SessionState, IconName> = {
  running: 'stopwatch',
  paused: 'play-circle',
  ended: 'checkmark-circle',
};

function SegmentCountdown({ segment }: { segment: Segment }): string {
  const { t } = useTranslation();
  const duration = formatClock(segment.seconds - useSessionSeconds(getSegmentElapsedMs));
  return joinDetails([t('training.session.timeLeft', { duration }), segment.label]);
}

/** Leads back to the open session. Renders nothing without one. */
export function SessionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const status = useSessionStatus();
  if (!status) return null;
  const { state, templateName, segments, segmentIndex } = status;
  const stateText = t(`training.banner.states.${state}`, {
    position: segmentIndex + 1,
    total: segments.length,
  });

  return (
    <Touchable
      label={t('training.banner.label', { name: templateName })}
      accessibilityHint={stateText}
      onPress={() => navigation.navigate('SessionRun')}
      style={[styles.banner, { backgroundColor: colors.primary }]}
    >
      <Icon name={STATE_ICONS[state]} size={36} color="onPrimary" />
      <View style={styles.texts}>
        <Text variant="subheading" color="onPrimary" numberOfLines={2}>
          {templateName}
        </Text>
        <Text variant="caption" color="onPrimary" numberOfLines={state === 'running' ? 1 : 2}>
          {state === 'running' ? (
            <SegmentCountdown segment={getCurrentSegment(status)} />
          ) : (
            stateText
          )}
        </Text>
      </View>
      <Text variant="bodyStrong" color="onPrimary">
        {t(`training.banner.actions.${state}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
