import { AppError } from '../../lib/AppError';
import type { FileStorage } from '../../storage/fileStorage';
import type { FirmwarePackage } from '../../types/firmware';

/** Rejects unless the file at `localPath` has the size and the SHA-256 of the package. */
export async function validatePackageFile(
  fileStorage: FileStorage,
  localPath: string,
  expected: Pick<FirmwarePackage, 'sha256' | 'sizeBytes'>,
): Promise<void> {
  if (!(await fileStorage.hasFile(localPath))) {
    throw new AppError('fileMissing', `No package at ${localPath}`);
  }
  const sizeBytes = await fileStorage.getSizeBytes(localPath);
  if (sizeBytes !== expected.sizeBytes) {
    const message = `Size of ${localPath} is ${sizeBytes} bytes, expected ${expected.sizeBytes}`;
    throw new AppError('checksumMismatch', message);
  }
  const sha256 = await fileStorage.computeSha256(localPath);
  if (sha256 !== expected.sha256) {
    const message = `SHA-256 of ${localPath} is ${sha256}, expected ${expected.sha256}`;
    throw new AppError('checksumMismatch', message);
  }
}
