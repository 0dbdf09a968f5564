import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBoutsAgainst } from '../../../domain/opponent/history';
import type { Opponent } from '../../../domain/opponent/opponent';
import { useFocusedLogbook } from '../../../hooks/useAppStore';
import { joinDetails } from '../../../i18n/formatList';
import { formatBoutRecord } from '../../../i18n/formatLog';
import { Icon, ListRow, RowGroup, Tile } from '../../ui';

export function OpponentLink({ opponent }: { opponent: Opponent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logs } = useFocusedLogbook();
  const record = useMemo(
    () => formatBoutRecord(getBoutsAgainst(logs, opponent.id)),
    [logs, opponent.id],
  );
  return (
    <RowGroup>
      <ListRow
        leading={
          <Tile>
            <Icon name="person-outline" />
          </Tile>
        }
        title={opponent.name}
        subtitle={joinDetails([t('log.detail.headToHead'), record])}
        hasChevron
        onPress={() => navigation.navigate('OpponentDetail', { opponentId: opponent.id })}
      />
    </RowGroup>
  );
}
