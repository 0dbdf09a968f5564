import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useTodayMs } from '../../../hooks/useTodayMs';
import { formatDay, formatTime } from '../../../i18n/formatDate';
import { liveTheme, radii, spacing, ThemeContext } from '../../../theme';
import { preventUnitWrapping, Text } from '../../ui';

export const HERO_DIGIT_SIZE = 56;

interface HeroPanelProps {
  badge: ReactNode;
  startedAt: string;
  details: string;
  children: ReactNode;
}

/** The scoring-box panel at the top of a log's detail. */
export function HeroPanel({ badge, startedAt, details, children }: HeroPanelProps): ReactElement {
  const { t } = useTranslation();
  const day = formatDay(startedAt, useTodayMs());
  const time = formatTime(startedAt, useServices().calendar.uses24HourClock);
  return (
    <ThemeContext value={liveTheme}>
      <View style={styles.panel}>
        <View style={styles.header}>
          {badge}
          <Text variant="caption" color="onSurfaceVariant">
            {t('common.dayAndTime', { day, time })}
          </Text>
        </View>
        {children}
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {preventUnitWrapping(details)}
        </Text>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 14,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: liveTheme.colors.outline,
    backgroundColor: liveTheme.colors.background,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
