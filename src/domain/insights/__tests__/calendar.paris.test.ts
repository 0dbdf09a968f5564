/** @timezone Europe/Paris */
import { describeCalendarWindows } from '../../../../test/support/insightsCalendar';

describeCalendarWindows([
  { saturday: '2026-03-28', sunday: '2026-03-29', monday: '2026-03-30', sundayHourCount: 23 },
  { saturday: '2026-10-24', sunday: '2026-10-25', monday: '2026-10-26', sundayHourCount: 25 },
]);
