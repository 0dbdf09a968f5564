/** @timezone Europe/Paris */
import { testDayGrouping } from '../../../../test/support/dayGrouping';

describe('groupLogsByDay in Europe/Paris', () => {
  testDayGrouping([
    {
      name: 'the start of daylight saving',
      date: '2026-03-29',
      previousDayStart: '2026-03-27T23:00:00.000Z',
      dayStart: '2026-03-28T23:00:00.000Z',
      nextDayStart: '2026-03-29T22:00:00.000Z',
    },
    {
      name: 'the end of daylight saving',
      date: '2026-10-25',
      previousDayStart: '2026-10-23T22:00:00.000Z',
      dayStart: '2026-10-24T22:00:00.000Z',
      nextDayStart: '2026-10-25T23:00:00.000Z',
    },
    {
      name: 'New Year',
      date: '2027-01-01',
      previousDayStart: '2026-12-30T23:00:00.000Z',
      dayStart: '2026-12-31T23:00:00.000Z',
      nextDayStart: '2027-01-01T23:00:00.000Z',
    },
  ]);
});
