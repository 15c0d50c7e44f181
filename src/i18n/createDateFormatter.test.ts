import { createDateFormatter } from './createDateFormatter';

const createLocalTime = (year, monthIndex, day) =>
  new Date(year, monthIndex, day, 16, 20).toISOString();

/** ICU versions differ in the space before AM and PM. */
const normalizeSpaces = text => text.replace(/\s/g, ' ');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 18) }));

describe('formatDateTime', () => {
  it.each([
    ['en-US', false, createLocalTime(2027, 0, 10), 'Today, 4:20 PM'],
    ['en-US', true, createLocalTime(2027, 0, 9), 'Yesterday, 16:20'],
    ['en-US', true, createLocalTime(2027, 0, 3), 'Jan 3, 16:20'],
    ['en-GB', true, createLocalTime(2027, 0, 3), '3 Jan, 16:20'],
    ['en-GB', true, createLocalTime(2025, 0, 3), '3 Jan 2025, 16:20'],
  ])('in %s with uses24HourClock %s formats %s as %s', (locale, uses24HourClock, time, text) => {
    const { formatDateTime } = createDateFormatter(locale, uses24HourClock);

    expect(normalizeSpaces(formatDateTime(time))).toBe(text);
  });
});
