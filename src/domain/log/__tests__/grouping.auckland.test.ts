/** @timezone Pacific/Auckland */
import { testDayGrouping } from '../../../../test/support/dayGrouping';

describe('groupLogsByDay in Pacific/Auckland', () => {
  testDayGrouping([
    {
      name: 'the start of daylight saving',
      date: '2026-09-27',
      previousDayStart: '2026-09-25T12:00:00.000Z',
      dayStart: '2026-09-26T12:00:00.000Z',
      nextDayStart: '2026-09-27T11:00:00.000Z',
    },
    {
      name: 'the end of daylight saving',
      date: '2026-04-05',
      previousDayStart: '2026-04-03T11:00:00.000Z',
      dayStart: '2026-04-04T11:00:00.000Z',
      nextDayStart: '2026-04-05T12:00:00.000Z',
    },
    {
      name: 'New Year',
      date: '2027-01-01',
      previousDayStart: '2026-12-30T11:00:00.000Z',
      dayStart: '2026-12-31T11:00:00.000Z',
      nextDayStart: '2027-01-01T11:00:00.000Z',
    },
  ]);
});
