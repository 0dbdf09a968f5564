import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countLogsCreatedAfter, isBackupReminderDue } from '../../domain/backup/reminder';
import { toTimestamp } from '../../domain/fields';
import { useActions, useFocusedLogbook, usePreferences } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, IconButton, ListRow } from '../ui';

/** A link to Settings that renders only while a backup is due. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { updatePreferences } = useActions();
  const { logs } = useFocusedLogbook();
  const preferences = usePreferences((current) => current);

  const newLogCount = useMemo(() => {
    if (!isBackupReminderDue(logs, preferences)) return null;
    return countLogsCreatedAfter(logs, preferences.lastBackupAt);
  }, [logs, preferences]);
  if (newLogCount === null) return null;

  function dismissReminder(): void {
    void updatePreferences({ backupReminderDismissedAt: toTimestamp(clock.getTimeMs()) });
  }

  return (
    <View style={[styles.reminder, { backgroundColor: colors.secondaryContainer }]}>
      <View style={styles.link}>
        <ListRow
          title={t('backup.reminder.title')}
          titleColor="secondary"
          subtitle={t('backup.reminder.detail', { count: newLogCount })}
          leading={<Icon name="shield-checkmark-outline" size={24} color="secondary" />}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <IconButton icon="close" label={t('backup.reminder.dismiss')} onPress={dismissReminder} />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  link: { flex: 1 },
});
