export const bag = {
  title: 'Bag',
  empty: {
    title: 'Add your gear',
    message:
      'Keep track of how much each weapon, mask and body cord is used, and when it was last repaired.',
    action: 'Add gear',
  },
} as const;
