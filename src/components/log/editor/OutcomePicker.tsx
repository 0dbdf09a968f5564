import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FENCERS } from '../../../domain/bout/touch';
import {
  decideByPriority,
  decideByWithdrawal,
  getWithdrawnFencer,
  type Decision,
} from '../../../domain/log/decision';
import type { BoutOutcome } from '../../../i18n/formatLog';
import { spacing } from '../../../theme';
import { PriorityWinnerField } from '../../common/PriorityWinnerField';
import { buildOptions, MenuChip } from '../../ui';
import { OutcomeBadge } from '../OutcomeBadge';

interface OutcomePickerProps {
  outcome: BoutOutcome;
  onChange(decision: Decision): void;
}

/** Shows the result, and offers a withdrawal at any score and priority at a level one. */
export function OutcomePicker({ outcome, onChange }: OutcomePickerProps): ReactElement {
  const { t } = useTranslation();
  const withdrawnFencer = getWithdrawnFencer(outcome);
  const isLevel = outcome.myScore !== null && outcome.myScore === outcome.oppScore;
  return (
    <>
      <View style={styles.summary}>
        <OutcomeBadge outcome={outcome} />
        <MenuChip
          label={t('log.editor.withdrawal')}
          options={buildOptions([null, ...FENCERS], (fencer) =>
            t(`log.editor.withdrawals.${fencer ?? 'none'}`),
          )}
          value={withdrawnFencer}
          onChange={(fencer) => {
            if (fencer !== withdrawnFencer) onChange(decideByWithdrawal(fencer));
          }}
        />
      </View>
      {isLevel && withdrawnFencer === null && (
        <PriorityWinnerField
          value={outcome.winner}
          onChange={(winner) => onChange(decideByPriority(winner))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
