import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { getOtherFencer } from '../../domain/bout/touch';
import { useActions } from '../../hooks/useAppStore';
import { ActionSheet, IconButton, type SheetAction } from '../ui';
import { BuzzerTouchSheet, DiscardBoutSheet, TouchListSheet, WithdrawalSheet } from './boutSheets';
import { CardSheet } from './CardSheet';
import { ClockCorrectionSheet } from './ClockCorrectionSheet';

/** `pausesClock` marks the sheets that record a halt, so that time cannot expire behind them. */
const SHEETS = {
  buzzerTouch: { Component: BuzzerTouchSheet, icon: 'flash-outline', pausesClock: false },
  card: { Component: CardSheet, icon: 'copy-outline', pausesClock: true },
  correctClock: { Component: ClockCorrectionSheet, icon: 'time-outline', pausesClock: true },
  touches: { Component: TouchListSheet, icon: 'list-outline', pausesClock: false },
  withdrawal: { Component: WithdrawalSheet, icon: 'exit-outline', pausesClock: true },
  discard: { Component: DiscardBoutSheet, icon: 'trash-outline', pausesClock: false },
} as const;

type SheetName = keyof typeof SHEETS;

/** The header button that lists the secondary actions which the bout currently accepts. */
export function BoutMenu({ status }: { status: BoutStatus }): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName].Component;

  function openSheet(name: SheetName): void {
    const shouldPause = SHEETS[name].pausesClock && status.state === 'running';
    if (shouldPause) dispatchBoutEvent({ type: 'pauseClock' });
    setSheetName(name);
  }

  function buildSheetAction(name: SheetName): SheetAction {
    const { icon } = SHEETS[name];
    return { label: t(`scorer.menu.${name}`), icon, onPress: () => openSheet(name) };
  }

  function buildActions(): SheetAction[] {
    const actions: SheetAction[] = [];
    if (status.canScoreAtBuzzer) actions.push(buildSheetAction('buzzerTouch'));
    if (status.canGiveCard) actions.push(buildSheetAction('card'));
    if (status.canCorrectClock) actions.push(buildSheetAction('correctClock'));
    if (status.canSetPriority && status.priority) {
      const fencer = getOtherFencer(status.priority);
      actions.push({
        label: t('scorer.menu.swapPriority'),
        icon: 'swap-horizontal',
        onPress: () => dispatchBoutEvent({ type: 'setPriority', fencer }),
      });
    }
    if (status.touches.length > 0) actions.push(buildSheetAction('touches'));
    if (status.canEnd) actions.push(buildSheetAction('withdrawal'));
    return [...actions, { ...buildSheetAction('discard'), isDestructive: true }];
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('scorer.menu.title')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('scorer.menu.title')}
          actions={buildActions()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {OpenSheet && <OpenSheet status={status} onClose={() => setSheetName(null)} />}
    </>
  );
}
