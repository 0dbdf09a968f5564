import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriorityWinnerField } from '../../components/common/PriorityWinnerField';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { Footer, Screen, ScrollContent, StackHeader } from '../../components/layout';
import { BoutGroupCard } from '../../components/results/BoutGroupCard';
import { OpponentChips } from '../../components/results/OpponentChips';
import { ResultSettingsBar } from '../../components/results/ResultSettingsBar';
import { SaveResultButton } from '../../components/results/SaveResultButton';
import { ScoreGrid } from '../../components/results/ScoreGrid';
import { useIsCompactScreen } from '../../components/ui';
import { getLogsOfDay } from '../../domain/log/day';
import { summarizeDay } from '../../domain/results/daySummary';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import { useResultEntry } from '../../hooks/useResultEntry';
import type { ScreenProps } from '../../navigation/types';

const MAX_SINGLE_ROW_TARGET = 5;

export function ResultEntryScreen({ route }: ScreenProps<'ResultEntry'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const entry = useResultEntry(route.params);
  const { settings, dayMs, opponentName, score, changeScore } = entry;
  const { logs } = useFocusedLogbook();
  const { boutGroups } = useMemo(() => summarizeDay(getLogsOfDay(logs, dayMs)), [logs, dayMs]);
  const hasBothScores = score.myScore !== null && score.oppScore !== null;
  const { discardSheet } = useDiscardGuard(hasBothScores);

  const isSpaceLimited = isCompact || settings.target > MAX_SINGLE_ROW_TARGET;
  const isLevel = hasBothScores && score.myScore === score.oppScore;

  return (
    <Screen>
      <StackHeader exit="close" title={t('results.title')} />
      <ScrollContent>
        <ResultSettingsBar
          settings={settings}
          dayMs={dayMs}
          onChangeSettings={entry.changeSettings}
          onChangeDay={entry.changeDay}
        />
        <OpponentChips
          isSpaceLimited={isSpaceLimited}
          value={opponentName}
          onChange={entry.changeOpponentName}
        />
        <ScoreGrid
          fencer="me"
          target={settings.target}
          isCompact={isCompact}
          value={score.myScore}
          onChange={(myScore) => changeScore({ myScore })}
        />
        <ScoreGrid
          fencer="opp"
          title={opponentName}
          target={settings.target}
          isCompact={isCompact}
          value={score.oppScore}
          onChange={(oppScore) => changeScore({ oppScore })}
        />
        {isLevel && (
          <PriorityWinnerField
            value={score.winner}
            onChange={(winner) => changeScore({ winner })}
          />
        )}
        {boutGroups.map((group) => (
          <BoutGroupCard key={`${group.weapon}-${group.isPool}`} group={group} />
        ))}
      </ScrollContent>
      <Footer>
        <SaveResultButton score={score} onSave={entry.saveResult} />
      </Footer>
      {discardSheet}
    </Screen>
  );
}
