import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/common/MissingRecord';
import { Screen, StackHeader } from '../../components/layout';
import { DeleteOpponentSheet } from '../../components/opponents/DeleteOpponentSheet';
import { OpponentBoutRow } from '../../components/opponents/OpponentBoutRow';
import { OpponentOverview } from '../../components/opponents/OpponentOverview';
import { RowList } from '../../components/opponents/RowList';
import { ScoutingNoteCard } from '../../components/opponents/ScoutingNoteCard';
import { Card, IconButton, SectionHeader, Text } from '../../components/ui';
import { getBoutsAgainst } from '../../domain/opponent/history';
import { findById } from '../../domain/records';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatCount } from '../../i18n/formatNumber';
import type { ScreenProps } from '../../navigation/types';

export function OpponentDetailScreen({
  navigation,
  route,
}: ScreenProps<'OpponentDetail'>): ReactElement {
  const { opponentId } = route.params;
  const { t } = useTranslation();
  const todayMs = useTodayMs();
  const { logs, opponents } = useFocusedLogbook();
  const bouts = useMemo(() => getBoutsAgainst(logs, opponentId), [logs, opponentId]);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const opponent = findById(opponents, opponentId);
  if (!opponent) return <MissingRecord kind="opponent" />;

  function addScoutingNote(): void {
    navigation.navigate('OpponentEditor', { opponentId, focusedField: 'scoutingNote' });
  }

  return (
    <Screen>
      <StackHeader title={t('opponents.detail.title')}>
        <IconButton
          icon="create-outline"
          label={t('opponents.editor.title')}
          onPress={() => navigation.navigate('OpponentEditor', { opponentId })}
        />
        <IconButton
          icon="trash-outline"
          label={t('opponents.deletion.action')}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </StackHeader>
      <RowList
        items={bouts}
        keyExtractor={(bout) => bout.id}
        renderRow={(bout) => <OpponentBoutRow bout={bout} todayMs={todayMs} />}
        ListHeaderComponent={
          <>
            <OpponentOverview opponent={opponent} bouts={bouts} />
            <ScoutingNoteCard note={opponent.scoutingNote} onAdd={addScoutingNote} />
            <SectionHeader title={t('opponents.detail.bouts')} detail={formatCount(bouts.length)} />
          </>
        }
        ListEmptyComponent={
          <Card>
            <Text color="onSurfaceVariant">{t('opponents.detail.noBouts')}</Text>
          </Card>
        }
      />
      {isDeleteSheetOpen && (
        <DeleteOpponentSheet
          opponent={opponent}
          boutCount={bouts.length}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
