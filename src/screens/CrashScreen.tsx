import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../components/common/Glyph';
import { Screen } from '../components/layout';
import { EmptyState, ILLUSTRATION_SIZE } from '../components/ui';

/** The error boundary's fallback. Its action launches the app again from storage. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  // The splash screen is still visible if the first render threw.
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState
        illustration={<Glyph name="bodycord" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
