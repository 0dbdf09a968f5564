import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recovery } from '../../store/recovery';
import { spacing } from '../../theme';
import { Icon, Notice, Text, Tile } from '../ui';

/** The recovery screen's heading, and a notice for each kind of data that could not be read. */
export function RecoverySummary({ recovery }: { recovery: Recovery }): ReactElement {
  const { t } = useTranslation();
  const causesBySubject = new Map(recovery.failures.map(({ subject, cause }) => [subject, cause]));
  return (
    <>
      <View style={styles.header}>
        <Tile tint="primary" size={64}>
          <Icon name="medkit-outline" size={34} color="primary" />
        </Tile>
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {t(
            recovery.isFromNewerVersion
              ? 'settings.recovery.newerVersionTitle'
              : 'settings.recovery.title',
          )}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t('settings.recovery.message')}
        </Text>
      </View>
      {[...causesBySubject].map(([subject, cause]) => (
        <Notice
          key={subject}
          icon="warning-outline"
          title={t(`settings.recovery.subjects.${subject}`)}
          detail={t(`settings.recovery.causes.${cause}`)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.md },
});
