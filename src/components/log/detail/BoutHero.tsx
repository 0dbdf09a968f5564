import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Fencer } from '../../../domain/bout/touch';
import type { BoutLog } from '../../../domain/log/log';
import { joinDetails } from '../../../i18n/formatList';
import { formatMinutes } from '../../../i18n/formatNumber';
import { spacing } from '../../../theme';
import { scoreDigitColors } from '../../../theme/scoringBox';
import { Glyph } from '../../common/Glyph';
import { SevenSegmentDisplay } from '../../scorer/SevenSegmentDisplay';
import { Text } from '../../ui';
import { OutcomeBadge } from '../OutcomeBadge';
import { HERO_DIGIT_SIZE, HeroPanel } from './HeroPanel';

interface FencerScoreProps {
  fencer: Fencer;
  name: string;
  score: number | null;
}

function FencerScore({ fencer, name, score }: FencerScoreProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('common.labelledValue', { label: name, value: score ?? t('log.noScore') })}
      style={styles.fencer}
    >
      <SevenSegmentDisplay
        text={String(score ?? '--')}
        unlitText="88"
        fontSize={HERO_DIGIT_SIZE}
        color={scoreDigitColors[fencer]}
      />
      <Text variant="subheading" align="center" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}

interface BoutHeroProps {
  log: BoutLog;
  opponentName: string;
}

export function BoutHero({ log, opponentName }: BoutHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroPanel
      badge={<OutcomeBadge outcome={log} />}
      startedAt={log.startedAt}
      details={joinDetails([
        log.stage && t(`fencing.stages.${log.stage}`),
        t(`fencing.weapons.${log.weapon}`),
        formatMinutes(log.durationMin),
        log.location,
      ])}
    >
      <View style={styles.scores}>
        <FencerScore fencer="me" name={t('fencing.fencers.me')} score={log.myScore} />
        <View style={styles.weapon}>
          <Glyph name={log.weapon} size={34} color="onSurfaceVariant" />
        </View>
        <FencerScore fencer="opp" name={opponentName} score={log.oppScore} />
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row' },
  fencer: { flex: 1, alignItems: 'center', gap: spacing.xs },
  weapon: { justifyContent: 'center', height: HERO_DIGIT_SIZE + spacing.sm },
});
