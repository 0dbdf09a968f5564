/** @timezone America/Los_Angeles */
import { describeCalendarWindows } from '../../../../test/support/insightsCalendar';

describeCalendarWindows([
  { saturday: '2026-03-07', sunday: '2026-03-08', monday: '2026-03-09', sundayHourCount: 23 },
  { saturday: '2026-10-31', sunday: '2026-11-01', monday: '2026-11-02', sundayHourCount: 25 },
]);
