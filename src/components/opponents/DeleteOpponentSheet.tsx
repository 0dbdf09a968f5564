import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opponent } from '../../domain/opponent/opponent';
import { showToast } from '../../hooks/showToast';
import { useActions } from '../../hooks/useAppStore';
import { ConfirmSheet } from '../ui';

interface DeleteOpponentSheetProps {
  opponent: Opponent;
  boutCount: number;
  onClose(): void;
}

/** Confirms the deletion, or offers a rename if any bout references `opponent`. */
export function DeleteOpponentSheet({
  opponent: { id, name },
  boutCount,
  onClose,
}: DeleteOpponentSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteOpponent } = useActions();

  async function confirmDeletion(): Promise<void> {
    if (!(await deleteOpponent(id))) return;
    if (navigation.isFocused()) navigation.goBack();
    showToast('success', t('opponents.deletion.done'));
  }

  if (boutCount > 0) {
    const bouts = t('fencing.boutCount', { count: boutCount });
    return (
      <ConfirmSheet
        title={t('opponents.deletion.blockedTitle')}
        message={t('opponents.deletion.blockedMessage', { name, bouts })}
        confirmLabel={t('opponents.deletion.rename')}
        onConfirm={() =>
          navigation.navigate('OpponentEditor', { opponentId: id, focusedField: 'name' })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('opponents.deletion.title', { name })}
      message={t('opponents.deletion.message')}
      confirmLabel={t('opponents.deletion.action')}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
