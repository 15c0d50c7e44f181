import { parseDeviceDate } from './parseDeviceDate';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));

describe('parseDeviceDate', () => {
  it.each([
    '2027-01-09T16:20:00Z',
    '2027-01-09T18:20:00+02:00',
    '2027-01-09T11:20:00-0500',
    '2027-01-09T16:20:00',
    '2027-01-09 16:20',
    '20270109T162000Z',
    ' 2027-01-09t16:20:00.000z ',
    1_799_511_600,
    '1799511600',
  ])('reads %p', value => {
    expect(parseDeviceDate(value)).toBe('2027-01-09T16:20:00.000Z');
  });

  it('reads a date without a time as midnight UTC', () => {
    expect(parseDeviceDate('2027-01-09')).toBe('2027-01-09T00:00:00.000Z');
  });

  it.each(['2015-01-01T00:00:00.000Z', '2027-01-11T12:00:00.000Z'])(
    'accepts the boundary %s',
    value => {
      expect(parseDeviceDate(value)).toBe(value);
    },
  );

  it.each([
    ['is missing', undefined],
    ['is empty', ''],
    ['is not a date', 'yesterday'],
    ['is ambiguous', '01/02/2024'],
    ['has month 13', '2026-13-01T00:00:00Z'],
    ['has February 30', '2026-02-30T00:00:00Z'],
    ['has a zone name', '2026-02-03T10:00:00 EST'],
    ['is the epoch', 0],
    ['is an uptime in seconds', 2_021],
    ['is an uptime as a string', '2021'],
    ['is an uptime of eight digits', 20_210_101],
    ['is before 2015', '2014-12-31T23:59:59Z'],
    ['is over a day in the future', '2027-01-11T12:00:01Z'],
    ['is in milliseconds', 1_799_511_600_000],
  ])('returns null for a value that %s', (_description, value) => {
    expect(parseDeviceDate(value)).toBeNull();
  });
});
