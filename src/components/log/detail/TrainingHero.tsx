import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TrainingLog } from '../../../domain/log/log';
import { joinDetails } from '../../../i18n/formatList';
import { formatMinutes } from '../../../i18n/formatNumber';
import { liveTheme, spacing } from '../../../theme';
import { SevenSegmentDisplay } from '../../scorer/SevenSegmentDisplay';
import { Badge, Text } from '../../ui';
import { HERO_DIGIT_SIZE, HeroPanel } from './HeroPanel';

const MIN_DIGIT_COUNT = 2;

export function TrainingHero({ log }: { log: TrainingLog }): ReactElement {
  const { t } = useTranslation();
  const digits = String(log.durationMin);
  return (
    <HeroPanel
      badge={<Badge text={t('log.kinds.training')} tint="secondary" />}
      startedAt={log.startedAt}
      details={joinDetails([t(`fencing.weapons.${log.weapon}`), log.location])}
    >
      <View
        accessible
        aria-label={t('common.labelledValue', {
          label: t('log.editor.duration'),
          value: formatMinutes(log.durationMin),
        })}
        style={styles.duration}
      >
        <View style={styles.side} />
        <SevenSegmentDisplay
          text={digits}
          unlitText={'8'.repeat(Math.max(MIN_DIGIT_COUNT, digits.length))}
          fontSize={HERO_DIGIT_SIZE}
          color={liveTheme.colors.clock}
        />
        <Text variant="subheading" color="onSurfaceVariant" style={styles.side}>
          {t('log.minutesUnit')}
        </Text>
      </View>
      {log.focus !== null && (
        <View>
          <Text variant="overline" color="onSurfaceVariant" align="center">
            {t('log.focus')}
          </Text>
          <Text variant="subheading" align="center">
            {log.focus}
          </Text>
        </View>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  side: { flex: 1 },
});
