import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opponent } from '../../../domain/opponent/opponent';
import { Icon, ListRow, RowGroup, Tile } from '../../ui';

export function OpponentLink({ opponent }: { opponent: Opponent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={
          <Tile>
            <Icon name="person-outline" />
          </Tile>
        }
        title={t('log.detail.headToHead')}
        subtitle={t('log.detail.headToHeadDetail', { name: opponent.name })}
        hasChevron
        onPress={() => navigation.navigate('OpponentDetail', { opponentId: opponent.id })}
      />
    </RowGroup>
  );
}
