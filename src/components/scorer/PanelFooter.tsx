import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutStatus } from '../../domain/bout/state';
import { joinDetails } from '../../i18n/formatList';
import { MAX_FIGURE_SCALE, radii } from '../../theme';
import { scoringBoxColors } from '../../theme/scoringBox';
import { Text } from '../ui';
import { useScorerLayout } from './useScorerLayout';

interface PanelFooterProps {
  status: BoutStatus;
  hasPriority: boolean;
}

/** The "+1" hint and the priority marker. An empty footer keeps both panels' digits aligned. */
export function PanelFooter({ status, hasPriority }: PanelFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact } = useScorerLayout();
  if (status.state === 'ended' && status.priority === null) return null;

  const text = joinDetails([
    status.canScore && t('scorer.panel.addTouch'),
    hasPriority && t('scorer.priority.badge'),
  ]);
  return (
    <View
      style={[
        styles.footer,
        isCompact && styles.compactFooter,
        status.canScore && styles.hint,
        hasPriority && styles.priority,
      ]}
    >
      <Text
        variant={isCompact ? 'bodyStrong' : 'buttonLarge'}
        color={hasPriority ? 'background' : 'onSurface'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        numberOfLines={1}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 44,
    borderRadius: radii.button,
  },
  compactFooter: { height: 28 },
  hint: { backgroundColor: scoringBoxColors.panelInset },
  priority: { backgroundColor: scoringBoxColors.onPanel },
});
