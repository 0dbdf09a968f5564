import { formatDay, formatRecentDay, formatTime } from '../formatDate';
import { formatClock, formatMinutes, formatSigned } from '../formatNumber';
import { i18n } from '../index';

const TODAY_MS = Date.parse('2027-01-09T00:00:00');

it.each([
  ['2027-01-09T23:59', 'Today'],
  ['2027-01-08T00:01', 'Yesterday'],
  ['2027-01-06T12:00', 'Wed 6 January'],
  ['2026-12-12T12:00', 'Sat 12 December 2026'],
])('formats the day of %s as "%s"', (date, expected) => {
  expect(formatDay(date, TODAY_MS)).toBe(expected);
});

it.each([
  ['2027-01-09T08:00', 'today'],
  ['2027-01-03T12:00', 'Sunday'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2027-01-11T12:00', '11 Jan'],
])('formats %s inside a sentence as "%s"', (date, expected) => {
  expect(formatRecentDay(date, TODAY_MS)).toBe(expected);
});

it.each([
  [true, '19:05'],
  [false, '7:05 pm'],
])('formats a time with uses24HourClock %s as "%s"', (uses24HourClock, expected) => {
  expect(formatTime('2027-01-09T19:05', uses24HourClock)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [65, '1:05'],
  [3725, '1:02:05'],
])('formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

it.each([
  [40, '40 min'],
  [120, '2 h'],
  [248, '4 h 8 min'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

it.each([
  [1200, '+1,200'],
  [0, '0'],
  [-11, '−11'],
])('formats the differential %i as "%s"', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

it.each(["O'Neill & <b>", '$t(common.save)', '$& $1', '{{name}}'])(
  'interpolates %s as plain text',
  (name) => {
    expect(i18n.t('bag.detail.deleteTitle', { name })).toBe(`Delete ${name}?`);
  },
);
