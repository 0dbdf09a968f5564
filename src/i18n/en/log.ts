export const log = {
  title: 'Log',
  empty: {
    title: 'Your logbook starts here',
    message: 'Start a training session or score a bout, and it appears here.',
    action: 'Score a bout',
  },
} as const;
