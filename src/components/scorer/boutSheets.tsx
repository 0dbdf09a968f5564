import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { calculateScore, FENCERS, hasDoubleTouches, type TouchSide } from '../../domain/bout/touch';
import { useActions } from '../../hooks/useAppStore';
import { formatScore } from '../../i18n/formatNumber';
import { ActionSheet, Button, ConfirmSheet, Sheet, type IconName } from '../ui';
import { getSideNames } from './sideNames';
import { TouchList } from './TouchList';

const SIDE_ICONS: Record<TouchSide, IconName> = {
  me: 'person',
  opp: 'person-outline',
  double: 'people-outline',
};

export interface BoutSheetProps {
  status: BoutStatus;
  onClose(): void;
}

export function BuzzerTouchSheet({ status, onClose }: BoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const sides = hasDoubleTouches(status.weapon) ? ([...FENCERS, 'double'] as const) : FENCERS;
  const actions = sides.map((side) => ({
    label: getSideNames(status)[side],
    icon: SIDE_ICONS[side],
    onPress: () => dispatchBoutEvent({ type: 'buzzerTouch', side }),
  }));
  return <ActionSheet title={t('scorer.buzzerTouch.title')} actions={actions} onClose={onClose} />;
}

export function WithdrawalSheet({ status, onClose }: BoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  return (
    <ActionSheet
      title={t('scorer.withdrawal.title')}
      message={t('scorer.withdrawal.message')}
      actions={FENCERS.map((fencer) => ({
        label: getSideNames(status)[fencer],
        icon: SIDE_ICONS[fencer],
        onPress: () => dispatchBoutEvent({ type: 'withdraw', fencer }),
      }))}
      onClose={onClose}
    />
  );
}

export function TouchListSheet({ status, onClose }: BoutSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('scorer.touches.title')}
      footer={<Button label={t('common.done')} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <TouchList status={status} />
    </Sheet>
  );
}

export function DiscardBoutSheet({ status, onClose }: BoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { discardBout } = useActions();
  const score = calculateScore(status.touches);
  return (
    <ConfirmSheet
      title={t('scorer.discard.title')}
      message={t('scorer.discard.message', { score: formatScore(score.me, score.opp) })}
      confirmLabel={t('scorer.menu.discard')}
      cancelLabel={t('scorer.discard.cancel')}
      isDestructive
      onConfirm={discardBout}
      onClose={onClose}
    />
  );
}
