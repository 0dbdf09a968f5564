import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { StretchInX } from 'react-native-reanimated';
import { CARD_COLORS, countCards } from '../../domain/bout/card';
import type { BoutStatus } from '../../domain/bout/state';
import { calculateScore, type Fencer } from '../../domain/bout/touch';
import { useActions } from '../../hooks/useAppStore';
import { durationsMs, radii, spacing } from '../../theme';
import { scorePanelColors, scoringBoxColors } from '../../theme/scoringBox';
import { Text, Touchable } from '../ui';
import { CardMarker } from './CardMarker';
import { PanelFooter } from './PanelFooter';
import { ScoreDigits } from './ScoreDigits';
import { getSideNames } from './sideNames';
import { useScorerLayout } from './useScorerLayout';

interface ScorePanelProps {
  status: BoutStatus;
  fencer: Fencer;
  isLit: boolean;
}

/** One fencer's lamp, name, cards and score. The whole panel is the button that scores a touch. */
export function ScorePanel({ status, fencer, isLit }: ScorePanelProps): ReactElement {
  const { t } = useTranslation();
  const { recordTouch } = useActions();
  const { isCompact } = useScorerLayout();
  const panelColors = scorePanelColors[fencer];
  const score = calculateScore(status.touches)[fencer];
  const hasPriority = status.priority === fencer;
  const heldCards = CARD_COLORS.map((color) => ({
    color,
    count: countCards(status.cards, fencer, color),
  })).filter(({ count }) => count > 0);

  const labelParts: string[] = [
    t(`scorer.panel.${fencer}`, { score }),
    ...heldCards.map(({ color, count }) => t(`scorer.cards.${color}`, { count })),
  ];
  if (hasPriority) labelParts.push(t('scorer.priority.badge'));

  return (
    <Touchable
      label={labelParts.join(', ')}
      isDisabled={!status.canScore}
      onPress={() => recordTouch(fencer)}
      style={[
        styles.panel,
        isLit && { boxShadow: panelColors.glow },
        !status.canScore && styles.undimmed,
      ]}
    >
      <LinearGradient
        colors={isLit ? panelColors.lit : panelColors.unlit}
        style={[styles.content, isCompact && styles.compactContent]}
      >
        <View style={[styles.lamp, isCompact && styles.compactLamp]}>
          {/* The key replays the animation for consecutive touches by one fencer. */}
          {isLit && (
            <Animated.View
              key={score}
              entering={StretchInX.duration(durationsMs.fast)}
              style={styles.litLamp}
            />
          )}
        </View>
        <View style={styles.nameRow}>
          <Text variant="subheading" numberOfLines={1} style={styles.name}>
            {getSideNames(status)[fencer]}
          </Text>
          {heldCards.map(({ color, count }) => (
            <CardMarker key={color} color={color} cardCount={count} />
          ))}
        </View>
        <ScoreDigits score={score} />
        <PanelFooter status={status} hasPriority={hasPriority} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.panel },
  undimmed: { opacity: 1 },
  content: { flex: 1, gap: spacing.sm, padding: spacing.md, borderRadius: radii.panel },
  compactContent: { gap: spacing.xs, padding: spacing.sm },
  lamp: { height: 14, borderRadius: radii.pill, backgroundColor: scoringBoxColors.panelInset },
  compactLamp: { height: 10, marginHorizontal: spacing.xs },
  litLamp: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: scoringBoxColors.onPanel,
    boxShadow: scoringBoxColors.lampGlow,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  name: { flexShrink: 1, color: scoringBoxColors.onPanel },
});
