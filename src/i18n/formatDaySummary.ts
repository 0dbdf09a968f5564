import type { BoutLog } from '../domain/log/log';
import { getBoutResult } from '../domain/log/result';
import type { Opponent } from '../domain/opponent/opponent';
import { findById } from '../domain/records';
import type { BoutGroup, DaySummary } from '../domain/results/daySummary';
import { formatFullDate } from './formatDate';
import { joinDetails } from './formatList';
import { formatBoutScore } from './formatLog';
import { formatCount, formatMinutes, formatSigned } from './formatNumber';
import { i18n } from './index';

/** "Épée pool" or "Épée bouts" */
export function formatGroupTitle({ weapon, isPool }: BoutGroup): string {
  const key = isPool ? 'results.summary.poolGroup' : 'results.summary.otherGroup';
  return i18n.t(key, { weapon: i18n.t(`fencing.weapons.${weapon}`) });
}

export const GROUP_FIGURE_NAMES = ['victories', 'scored', 'received', 'indicator'] as const;

/** The four columns of a pool sheet. */
export function formatGroupFigures({
  totals,
}: BoutGroup): Record<(typeof GROUP_FIGURE_NAMES)[number], string> {
  return {
    victories: `${totals.winCount}/${totals.boutCount}`,
    scored: formatCount(totals.touchesScored),
    received: formatCount(totals.touchesReceived),
    indicator: formatSigned(totals.differential),
  };
}

export function formatOpponentName(bout: BoutLog, opponents: readonly Opponent[]): string {
  return findById(opponents, bout.opponentId)?.name ?? i18n.t('results.summary.noOpponent');
}

function formatGroup(group: BoutGroup, opponents: readonly Opponent[]): string {
  const figures = formatGroupFigures(group);
  const figureTexts = GROUP_FIGURE_NAMES.map(
    (name) => `${i18n.t(`results.summary.${name}`)} ${figures[name]}`,
  );
  const boutLines = group.bouts.map((bout) => {
    const result = getBoutResult(bout);
    const letter = result && i18n.t(`fencing.resultLetters.${result}`);
    return [letter, formatBoutScore(bout), formatOpponentName(bout, opponents)]
      .filter(Boolean)
      .join(' ');
  });
  return [formatGroupTitle(group), joinDetails(figureTexts), ...boutLines].join('\n');
}

/** The summary as plain text for the share sheet. */
export function formatDaySummary(
  summary: DaySummary,
  dayMs: number,
  opponents: readonly Opponent[],
): string {
  const paragraphs = [
    formatFullDate(dayMs),
    ...summary.boutGroups.map((group) => formatGroup(group, opponents)),
  ];
  if (summary.trainingCount > 0) {
    paragraphs.push(
      joinDetails([i18n.t('results.summary.training'), formatMinutes(summary.trainingMinutes)]),
    );
  }
  return paragraphs.join('\n\n');
}
