const SIZE_UNITS = ['B', 'kB', 'MB', 'GB'] as const;
const UNIT_FACTOR = 1000;

function scaleSize(sizeBytes: number, unitIndex: number): string {
  const value = sizeBytes / UNIT_FACTOR ** unitIndex;
  // Bytes and kilobytes are whole numbers.
  return value.toFixed(unitIndex < 2 ? 0 : 1);
}

function getUnitIndex(sizeBytes: number): number {
  const unitIndex = SIZE_UNITS.findIndex(
    (_unit, index) => Number(scaleSize(sizeBytes, index)) < UNIT_FACTOR,
  );
  return unitIndex === -1 ? SIZE_UNITS.length - 1 : unitIndex;
}

/** Replaces spaces with no-break spaces, so that a number stays with its unit. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Decimal units, as in "412 kB" and "18.4 MB". Intl's unit style is unreliable on older Android. */
export function formatSize(sizeBytes: number): string {
  const unitIndex = getUnitIndex(sizeBytes);
  return preventLineBreaks(`${scaleSize(sizeBytes, unitIndex)} ${SIZE_UNITS[unitIndex]}`);
}

/** `sizeBytes` in the unit of `totalBytes`, without the unit: the "11.2" of "11.2 of 18.4 MB". */
export function formatPartialSize(sizeBytes: number, totalBytes: number): string {
  return scaleSize(sizeBytes, getUnitIndex(totalBytes));
}

/** As in "8:12" and "1:02:05". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present, as in "Flight · 412 kB". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
