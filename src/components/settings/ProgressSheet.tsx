import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Button, Sheet, Text } from '../ui';

interface ProgressSheetProps {
  title: string;
  /** An integer from 0 to 100. */
  percentage: number;
  onCancel(): void;
}

export function ProgressSheet({ title, percentage, onCancel }: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet
      title={title}
      message={t('backup.progress.message')}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
      onClose={onCancel}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View
            style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.accent }]}
          />
        </View>
        <Text variant="figure" align="right" style={styles.percentage}>
          {t('backup.progress.percentage', { percentage })}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  track: { flex: 1, height: 10, overflow: 'hidden', borderRadius: radii.pill },
  fill: { flex: 1, borderRadius: radii.pill },
  percentage: { minWidth: 64 },
});
