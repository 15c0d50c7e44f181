import { AppError } from '../../lib/AppError';
import { isHtmlDocument } from '../../lib/isHtmlDocument';
import type { FileStorage } from '../../storage/fileStorage';
import type { DownloadedLog } from './transferLog';

const HTML_SNIFF_BYTES = 512;

/** `sizeBytes` exceeds the listed size if the log grew after the listing. */
export async function validateDownload(
  fileStorage: FileStorage,
  { log, temporaryPath, sizeBytes, contentLengthBytes }: DownloadedLog,
): Promise<void> {
  const sniffBytes = Math.min(sizeBytes, HTML_SNIFF_BYTES);
  if (isHtmlDocument(atob(await fileStorage.readBase64(temporaryPath, 0, sniffBytes)))) {
    throw new AppError('invalidResponse', `Response for ${log.name} is an HTML page`);
  }
  if (sizeBytes < log.sizeBytes || sizeBytes !== (contentLengthBytes ?? sizeBytes)) {
    throw new AppError(
      'incompleteDownload',
      `Received ${sizeBytes} bytes of ${log.name}; listed size is ${log.sizeBytes}, Content-Length is ${contentLengthBytes}`,
    );
  }
}
