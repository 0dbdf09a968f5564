import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LogDay } from '../../domain/log/grouping';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { formatDay, formatShortDay } from '../../i18n/formatDate';
import { formatDayTotals } from '../../i18n/formatLog';
import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** Below this scaled width, the long date and the totals do not fit on one line. */
const MIN_LONG_DATE_WIDTH = 375;

interface DayHeaderProps {
  day: LogDay;
  todayMs: number;
}

/** The date and totals of a day. Opens its summary. */
export function DayHeader({ day: { dayStartMs, logs }, todayMs }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrow = useScaledWidth() < MIN_LONG_DATE_WIDTH;
  const day = formatDay(dayStartMs, todayMs);
  const totals = formatDayTotals(logs);
  return (
    <Touchable
      label={t('log.list.daySummary', { day, totals })}
      onPress={() => navigation.navigate('DaySummary', { dayStartMs })}
      style={styles.header}
    >
      <Text variant="overline" color="onSurfaceVariant">
        {isNarrow ? formatShortDay(dayStartMs, todayMs) : day}
      </Text>
      <View style={[styles.totals, { backgroundColor: colors.surfaceVariant }]}>
        <Text variant="badge">{totals}</Text>
        <Icon name="chevron-forward" size={13} color="onSurfaceVariant" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
    paddingLeft: 2,
  },
  totals: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radii.pill,
  },
});
