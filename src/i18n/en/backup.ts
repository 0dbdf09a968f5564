export const backup = {
  title: 'Backup',
  reminder: {
    title: 'Back up your logbook',
    detail_one: '{{count}} log is only on this phone',
    detail_other: '{{count, number}} logs are only on this phone',
    dismiss: 'Dismiss backup reminder',
  },
} as const;
