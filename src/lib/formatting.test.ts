import { formatDuration, formatPartialSize, formatSize } from './formatting';

describe('formatSize', () => {
  it.each([
    [0, '0\u00a0B'],
    [999, '999\u00a0B'],
    [412_000, '412\u00a0kB'],
    [999_600, '1.0\u00a0MB'],
    [18_400_000, '18.4\u00a0MB'],
    [2_500_000_000, '2.5\u00a0GB'],
  ])('formats %d as %s', (sizeBytes, expectedText) => {
    expect(formatSize(sizeBytes)).toBe(expectedText);
  });
});

describe('formatPartialSize', () => {
  it('uses the unit of the total', () => {
    expect(formatPartialSize(400_000, 18_400_000)).toBe('0.4');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59.6, '1:00'],
    [492, '8:12'],
    [3_725, '1:02:05'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});
