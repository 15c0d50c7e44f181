// A "byte string" has one character per byte, as `atob` returns it.

const REPLACEMENT_CHARACTER = '\ufffd';
const MAX_UNREADABLE_FRACTION = 0.1;

/** The well-formed multi-byte sequences of RFC 3629, or else any one byte above ASCII. */
const NON_ASCII_PATTERN = new RegExp(
  [
    '[\xc2-\xdf][\x80-\xbf]',
    '\xe0[\xa0-\xbf][\x80-\xbf]',
    '[\xe1-\xec\xee\xef][\x80-\xbf]{2}',
    '\xed[\x80-\x9f][\x80-\xbf]',
    '\xf0[\x90-\xbf][\x80-\xbf]{2}',
    '[\xf1-\xf3][\x80-\xbf]{3}',
    '\xf4[\x80-\x8f][\x80-\xbf]{2}',
    '[\x80-\xff]',
  ].join('|'),
  'g',
);

/** Every control character but the tab and the line feed. */
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0b-\x1f\x7f]/g;

const escapeByte = (byte: string) => `%${byte.charCodeAt(0).toString(16)}`;

const decodeSequence = (sequence: string) =>
  sequence.length === 1
    ? REPLACEMENT_CHARACTER
    : decodeURIComponent([...sequence].map(escapeByte).join(''));

/** Decodes UTF-8 for display, without TextDecoder. An unprintable byte becomes U+FFFD. */
export function decodeLogText(byteString: string): string {
  return byteString
    .replace(NON_ASCII_PATTERN, decodeSequence)
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, REPLACEMENT_CHARACTER);
}

/** A text log can have a few damaged bytes, so one is not enough. */
export function isBinaryContent(byteString: string): boolean {
  const unreadableCount = decodeLogText(byteString).split(REPLACEMENT_CHARACTER).length - 1;
  return unreadableCount > byteString.length * MAX_UNREADABLE_FRACTION;
}

/** The index after the first line feed, or without one, that of the first whole character. */
export function findPageBreak(byteString: string): number {
  const lineFeedIndex = byteString.indexOf('\n');
  return lineFeedIndex >= 0
    ? lineFeedIndex + 1
    : (/^[\x80-\xbf]{0,3}/.exec(byteString)?.[0].length ?? 0);
}
