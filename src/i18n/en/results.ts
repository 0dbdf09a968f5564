export const results = {
  title: 'Enter result',
} as const;
