import { AppError } from '../../lib/AppError';
import { decodeLogText, findPageBreak, isBinaryContent } from '../../lib/logText';
import type { AppThunk } from '../appDependencies';

const MAX_PAGE_BYTES = 32_000;

/** A longer line can continue on the next page. At most half a page, so no page is empty. */
const MAX_LINE_BYTES = 8_000;

const BINARY_SNIFF_BYTES = 4_000;

export type LogPage =
  | { kind: 'empty' | 'binary' }
  | { kind: 'text'; pageIndex: number; pageCount: number; lines: string[] };

/**
 * Reads one page without reading those before it. The file is divided evenly, so the last page is
 * as full as the others, and each division moves forward to the start of a line.
 */
export const readLogPage =
  (localPath: string, pageIndex: number): AppThunk<Promise<LogPage>> =>
  async (_dispatch, _getState, { fileStorage }) => {
    if (!(await fileStorage.hasFile(localPath))) {
      throw new AppError('fileMissing', `No file to read at ${localPath}`);
    }
    const sizeBytes = await fileStorage.getSizeBytes(localPath);
    if (sizeBytes === 0) {
      return { kind: 'empty' };
    }
    const pageCount = Math.ceil(sizeBytes / MAX_PAGE_BYTES);
    const isLastPage = pageIndex === pageCount - 1;
    const startOffset = Math.floor((sizeBytes * pageIndex) / pageCount);
    const pageBytes = Math.floor((sizeBytes * (pageIndex + 1)) / pageCount) - startOffset;

    const lengthBytes = isLastPage ? pageBytes : pageBytes + MAX_LINE_BYTES;
    const byteString = atob(await fileStorage.readBase64(localPath, startOffset, lengthBytes));
    if (pageIndex === 0 && isBinaryContent(byteString.slice(0, BINARY_SNIFF_BYTES))) {
      return { kind: 'binary' };
    }

    const startIndex = pageIndex === 0 ? 0 : findPageBreak(byteString.slice(0, MAX_LINE_BYTES));
    const endIndex = pageBytes + findPageBreak(byteString.slice(pageBytes));
    const text = decodeLogText(byteString.slice(startIndex, endIndex));
    return { kind: 'text', pageIndex, pageCount, lines: text.replace(/\n$/, '').split('\n') };
  };
