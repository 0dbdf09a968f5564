import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutStatus } from '../../domain/bout/state';
import { joinDetails } from '../../i18n/formatList';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { SettingsButton } from '../layout';
import { Text } from '../ui';
import { BoutMenu } from './BoutMenu';
import { useScorerLayout } from './useScorerLayout';

export function BoutHeader({ status }: { status: BoutStatus }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useScorerLayout();
  const title = joinDetails([
    t(`scorer.formats.${status.format}`),
    t(`fencing.weapons.${status.weapon}`),
    t('scorer.firstTo', { target: status.target }),
  ]);
  return (
    <View style={[styles.header, !isCompact && styles.regularHeader]}>
      <Text role="heading" variant="overline" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <BoutMenu status={status} />
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN },
  regularHeader: { gap: spacing.xs, minHeight: 56, paddingRight: spacing.md },
  title: { flex: 1 },
});
