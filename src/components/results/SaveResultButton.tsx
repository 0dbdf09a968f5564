import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBoutResult } from '../../domain/log/result';
import type { EnteredScore } from '../../domain/results/resultEntry';
import { showToast } from '../../hooks/showToast';
import { useCues } from '../../hooks/useCues';
import { formatScore } from '../../i18n/formatNumber';
import { Button } from '../ui';

interface SaveResultButtonProps {
  score: EnteredScore;
  onSave(): Promise<boolean>;
}

/** Names the result that it saves, so that a wrong key is noticed before the press. */
export function SaveResultButton({ score, onSave }: SaveResultButtonProps): ReactElement {
  const { t } = useTranslation();
  const cues = useCues();
  const result = getBoutResult(score);
  if (result === null || score.myScore === null || score.oppScore === null) {
    return <Button label={t('results.chooseScores')} isDisabled onPress={onSave} fillsRow />;
  }

  const values = { score: formatScore(score.myScore, score.oppScore) };
  const savedMessage = t(`results.saved.${result}`, values);

  async function saveResult(): Promise<void> {
    if (!(await onSave())) return;
    cues.playHaptic();
    showToast('success', savedMessage);
  }

  return <Button label={t(`results.save.${result}`, values)} onPress={saveResult} fillsRow />;
}
