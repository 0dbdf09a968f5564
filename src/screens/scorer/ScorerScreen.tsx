import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { LiveScreen, Screen, TabHeader } from '../../components/layout';
import { BoutHeader } from '../../components/scorer/BoutHeader';
import { EndedBout } from '../../components/scorer/EndedBout';
import { ScoringBox } from '../../components/scorer/ScoringBox';
import { SetupForm } from '../../components/scorer/SetupForm';
import { useScorerLayout } from '../../components/scorer/useScorerLayout';
import { DoubleTapGuard } from '../../components/ui';
import { getBoutStatus } from '../../domain/bout/state';
import { useLiveRecords } from '../../hooks/useAppStore';
import { spacing } from '../../theme';

export function ScorerScreen(): ReactElement {
  const { t } = useTranslation();
  const { gap } = useScorerLayout();
  const status = useLiveRecords(useShallow(({ liveBout }) => liveBout && getBoutStatus(liveBout)));

  if (!status) {
    return (
      <Screen>
        <TabHeader title={t('scorer.title')} />
        <SetupForm />
        <DoubleTapGuard />
      </Screen>
    );
  }
  return (
    <LiveScreen>
      <BoutHeader status={status} />
      <View style={[styles.content, { gap, paddingBottom: gap }]}>
        {status.state === 'ended' ? <EndedBout status={status} /> : <ScoringBox status={status} />}
      </View>
    </LiveScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.md },
});
