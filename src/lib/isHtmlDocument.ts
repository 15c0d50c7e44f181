// The optional prefix is the UTF-8 byte order mark, read as Latin-1.
const HTML_START_PATTERN =
  /^(\xEF\xBB\xBF)?\s*(<\?xml[^>]*>\s*)?<(!--|(!doctype\s+html|html|head|body|meta|script|title|style|form|div|h1)[\s>])/i;

/** `leadingBytes` is the start of a file, one character per byte. */
export function isHtmlDocument(leadingBytes: string): boolean {
  return HTML_START_PATTERN.test(leadingBytes);
}
