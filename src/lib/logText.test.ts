import fc from 'fast-check';
import { decodeLogText, isBinaryContent } from './logText';

const toByteString = content => Buffer.from(content).toString('latin1');

describe('decodeLogText', () => {
  it('decodes any printable text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(decodeLogText(toByteString(text))).toBe(text);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['a stray byte', [0xff], '\ufffd'],
    ['an overlong sequence', [0xc0, 0x80], '\ufffd\ufffd'],
    ['an encoded surrogate', [0xed, 0xa0, 0x80], '\ufffd\ufffd\ufffd'],
    ['a control character', [0], '\ufffd'],
  ])('replaces %s and keeps the text around it', (_title, bytes, expectedText) => {
    expect(decodeLogText(`a${toByteString(bytes)}b`)).toBe(`a${expectedText}b`);
  });

  it('drops a byte order mark', () => {
    expect(decodeLogText(toByteString('\ufeffgear'))).toBe('gear');
  });
});

describe('isBinaryContent', () => {
  it('is false for text with a damaged byte', () => {
    expect(isBinaryContent('callout fifty\0 callout forty')).toBe(false);
  });
});
