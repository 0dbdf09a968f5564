export const insights = {
  title: 'Insights',
  empty: {
    title: 'Log sessions to see insights',
    message: 'Your win rate, rhythm and head-to-head records build up as you fence.',
    action: 'Score a bout',
  },
} as const;
