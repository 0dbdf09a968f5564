export const opponents = {
  title: 'Opponents',
} as const;
