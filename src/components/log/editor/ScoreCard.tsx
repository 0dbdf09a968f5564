import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FENCERS, getOtherFencer, type Fencer } from '../../../domain/bout/touch';
import { getDecisionAfterScoreChange } from '../../../domain/log/decision';
import { SCORE_RANGE } from '../../../domain/log/log';
import { parseTypedInteger } from '../../../domain/typedInteger';
import { spacing } from '../../../theme';
import { Card, Divider, FieldError } from '../../ui';
import type { LogFormProps } from './logForm';
import { OutcomePicker } from './OutcomePicker';
import { ScoreInput } from './ScoreInput';

function parseScore(text: string): number | null {
  const score = parseTypedInteger(text);
  return Number.isNaN(score) ? null : score;
}

export function ScoreCard({ control }: LogFormProps): ReactElement {
  const { t } = useTranslation();
  const scores = {
    me: useController({ control, name: 'score.me', rules: { deps: 'score.opp' } }),
    opp: useController({ control, name: 'score.opp', rules: { deps: 'score.me' } }),
  };
  const decision = useController({ control, name: 'decision' }).field;
  const error = scores.me.fieldState.error ?? scores.opp.fieldState.error;
  const errorMessage =
    error?.type === 'custom'
      ? t('log.editor.scoreMissingError')
      : t('log.editor.scoreRangeError', { ...SCORE_RANGE });

  function changeScore(fencer: Fencer, text: string): void {
    scores[fencer].field.onChange(text);
    decision.onChange(getDecisionAfterScoreChange(decision.value));
  }

  /** A stepper cannot reach 0 from empty, so stepping one score starts the other at 0. */
  function stepScore(fencer: Fencer, score: number): void {
    changeScore(fencer, String(score));
    const otherFencer = getOtherFencer(fencer);
    if (scores[otherFencer].field.value === '') changeScore(otherFencer, '0');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.scores}>
        {FENCERS.map((fencer) => (
          <ScoreInput
            key={fencer}
            ref={scores[fencer].field.ref}
            fencer={fencer}
            value={scores[fencer].field.value}
            isInvalid={scores[fencer].fieldState.invalid}
            onChangeText={(text) => changeScore(fencer, text)}
            onStep={(score) => stepScore(fencer, score)}
          />
        ))}
      </View>
      {error && <FieldError message={errorMessage} />}
      <Divider />
      <OutcomePicker
        outcome={{
          ...decision.value,
          myScore: parseScore(scores.me.field.value),
          oppScore: parseScore(scores.opp.field.value),
        }}
        onChange={decision.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  scores: { flexDirection: 'row', gap: spacing.md },
});
