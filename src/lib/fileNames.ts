/** File systems allow 255 bytes. The rest is for the extension and a counter. */
const MAX_STEM_BYTES = 220;
const EXTENSION_PATTERN = /\.[a-z\d]{1,16}$/i;
const FALLBACK_STEM = 'log';

/** Path separators, control characters and unpaired surrogates. */
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTER_PATTERN = /^[/\\\x00-\x1f\x7f\ud800-\udfff]$/;

const getUtf8ByteCount = (text: string) => encodeURIComponent(text).replace(/%../g, '_').length;

function sanitizeStem(stem: string): string {
  let safeStem = '';
  let byteCount = 0;
  for (const character of stem) {
    const safeCharacter = UNSAFE_CHARACTER_PATTERN.test(character) ? '_' : character;
    byteCount += getUtf8ByteCount(safeCharacter);
    if (byteCount > MAX_STEM_BYTES) {
      break;
    }
    safeStem += safeCharacter;
  }
  // A leading dot hides a file, and "." and ".." are directories.
  return safeStem.replace(/^\./, '_') || FALLBACK_STEM;
}

/**
 * Returns a function that turns a name from a device into one path segment, changing as little as
 * possible. A name that it has already returned, in any letter case, becomes "name (2).log".
 */
export function createFileNameAllocator(): (name: string) => string {
  const usedNames = new Set<string>();
  const lastCounters = new Map<string, number>();

  return name => {
    const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
    const stem = sanitizeStem(name.slice(0, name.length - extension.length));
    let fileName = stem + extension;
    let counter = lastCounters.get(fileName) ?? 1;
    while (usedNames.has(fileName.toLowerCase())) {
      counter += 1;
      fileName = `${stem} (${counter})${extension}`;
    }
    lastCounters.set(stem + extension, counter);
    usedNames.add(fileName.toLowerCase());
    return fileName;
  };
}
