import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { LogBrowser } from '../../components/log/LogBrowser';
import { Chip, EmptyState, IconButton, ILLUSTRATION_SIZE } from '../../components/ui';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import { useScaledWidth } from '../../hooks/useScaledWidth';

/** Below this scaled width, a labelled chip would truncate the title. */
const MIN_CHIP_WIDTH = 240;

function EnterResultButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isIconOnly = useScaledWidth() < MIN_CHIP_WIDTH;
  const action = { label: t('log.enterResult'), onPress: () => navigation.navigate('ResultEntry') };
  if (isIconOnly) return <IconButton {...action} icon="keypad-outline" />;
  return <Chip {...action} text={action.label} />;
}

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
        <EnterResultButton />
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
