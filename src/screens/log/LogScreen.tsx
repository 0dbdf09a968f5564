import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { LogBrowser } from '../../components/log/LogBrowser';
import { Chip, EmptyState, ILLUSTRATION_SIZE } from '../../components/ui';
import { useFocusedLogbook } from '../../hooks/useAppStore';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useFocusedLogbook();
  return (
    <Screen>
      <TabHeader
        title={t('log.title')}
        addAction={{ label: t('log.newLog'), onPress: () => navigation.navigate('LogEditor') }}
      >
        <Chip text={t('log.enterResult')} onPress={() => navigation.navigate('ResultEntry')} />
      </TabHeader>
      {logbook.logs.length > 0 ? (
        <LogBrowser logbook={logbook} />
      ) : (
        <EmptyState
          illustration={<Glyph name="epee" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('log.empty.title')}
          message={t('log.empty.message')}
          action={{
            label: t('log.empty.scoreBout'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Scorer' }),
          }}
          secondaryAction={{
            label: t('log.empty.startTraining'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Training' }),
          }}
        />
      )}
    </Screen>
  );
}
