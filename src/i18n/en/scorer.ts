export const scorer = {
  title: 'Scorer',
  tabWithOpenBout: 'Scorer, bout open',
  empty: {
    title: 'No bout in progress',
    message: 'Record the score of a bout that you have already fenced.',
    action: 'Enter result',
  },
} as const;
