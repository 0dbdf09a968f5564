export const scorer = {
  title: 'Scorer',
  tabWithOpenBout: 'Scorer, bout open',
  empty: {
    title: 'No bout in progress',
    message: 'Record the score of a bout that you have already fenced.',
    action: 'Enter result',
  },
  double: 'Double',
  touches: {
    row: 'Touch {{seq}}: {{name}}, {{score}}, at {{time}}',
    penaltyRow: 'Touch {{seq}}: {{name}} by red card, {{score}}, at {{time}}',
    penalty: 'Penalty',
  },
  leadChart: {
    ahead: '{{name}} ahead',
    summary: 'Lead after each touch. Largest lead: me {{myLead}}, {{name}} {{opponentLead}}.',
  },
} as const;
