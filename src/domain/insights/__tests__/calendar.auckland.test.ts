/** @timezone Pacific/Auckland */
import { describeCalendarWindows } from '../../../../test/support/insightsCalendar';

describeCalendarWindows([
  { saturday: '2026-09-26', sunday: '2026-09-27', monday: '2026-09-28', sundayHourCount: 23 },
  { saturday: '2026-04-04', sunday: '2026-04-05', monday: '2026-04-06', sundayHourCount: 25 },
]);
