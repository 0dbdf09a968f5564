import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutStatus } from '../../domain/bout/state';
import { FENCERS, type Fencer } from '../../domain/bout/touch';
import { useActions } from '../../hooks/useAppStore';
import { fencerColors } from '../../theme';
import { Button, Dot, Text, usePressGuard } from '../ui';
import { ControlRow } from './ControlRow';
import { MarkerButton } from './MarkerButton';
import { getSideNames } from './sideNames';
import { useScorerLayout } from './useScorerLayout';

function pickRandomFencer(): Fencer {
  return Math.random() < 0.5 ? 'me' : 'opp';
}

export function PriorityControls({ status }: { status: BoutStatus }): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const { isCompact, gap, touchListHeight, mainButtonSize } = useScorerLayout();
  const isGuarded = usePressGuard();
  const names = getSideNames(status);

  function setPriority(fencer: Fencer): void {
    dispatchBoutEvent({ type: 'setPriority', fencer });
  }

  return (
    <>
      <View style={[styles.refereeDraw, { gap, minHeight: touchListHeight }]}>
        {!isCompact && (
          <Text variant="bodyStrong" align="center">
            {t('scorer.priority.explanation')}
          </Text>
        )}
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('scorer.priority.prompt')}
        </Text>
        <ControlRow>
          {FENCERS.map((fencer) => (
            <MarkerButton
              key={fencer}
              label={t('scorer.priority.holder', { name: names[fencer] })}
              isDisabled={isGuarded}
              onPress={() => setPriority(fencer)}
            >
              <Dot color={fencerColors[fencer]} />
              <Text variant="subheading" numberOfLines={1} style={styles.name}>
                {names[fencer]}
              </Text>
            </MarkerButton>
          ))}
        </ControlRow>
      </View>
      <Button
        label={t('scorer.priority.draw')}
        icon="shuffle"
        size={mainButtonSize}
        isDisabled={isGuarded}
        onPress={() => setPriority(pickRandomFencer())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  refereeDraw: { justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
});
