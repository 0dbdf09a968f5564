export const settings = {
  title: 'Settings',
  recovery: {
    title: 'Some data could not be read',
    message: 'Nothing has been changed or deleted.',
    retry: 'Try again',
  },
} as const;
