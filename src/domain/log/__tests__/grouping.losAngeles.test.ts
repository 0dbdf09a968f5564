/** @timezone America/Los_Angeles */
import { testDayGrouping } from '../../../../test/support/dayGrouping';

describe('groupLogsByDay in America/Los_Angeles', () => {
  testDayGrouping([
    {
      name: 'the start of daylight saving',
      date: '2026-03-08',
      previousDayStart: '2026-03-07T08:00:00.000Z',
      dayStart: '2026-03-08T08:00:00.000Z',
      nextDayStart: '2026-03-09T07:00:00.000Z',
    },
    {
      name: 'the end of daylight saving',
      date: '2026-11-01',
      previousDayStart: '2026-10-31T07:00:00.000Z',
      dayStart: '2026-11-01T07:00:00.000Z',
      nextDayStart: '2026-11-02T08:00:00.000Z',
    },
    {
      name: 'New Year',
      date: '2027-01-01',
      previousDayStart: '2026-12-31T08:00:00.000Z',
      dayStart: '2027-01-01T08:00:00.000Z',
      nextDayStart: '2027-01-02T08:00:00.000Z',
    },
  ]);
});
