import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { spacing } from '../../theme';
import { Text } from '../ui';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const paragraphs = [
    t('settings.disclaimer'),
    t('settings.version', { version: packageJson.version }),
    t('settings.fontCredit'),
  ];
  return (
    <View style={styles.section}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" color="onSurfaceVariant" align="center">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
});
