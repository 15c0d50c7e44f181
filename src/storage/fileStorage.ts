import { FREE_SPACE_FACTOR, READ_CHUNK_BYTES } from '../constants/limits';
import { AppError } from '../lib/AppError';
import type { PlatformModules } from '../types/platformModules';

const STORAGE_DIRECTORIES = ['logs', 'firmware', 'tmp'] as const;

export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

/** Files are named by id, so that no text from a device or the vendor becomes a path. */
export function getLocalPath(directory: StorageDirectory, id: string): string {
  return `${directory}/${id}`;
}

/** The app's files. Every `localPath` is relative to the documents directory. */
export function createFileStorage({
  crypto,
  deviceInfo,
  fileSystem,
}: Pick<PlatformModules, 'crypto' | 'deviceInfo' | 'fileSystem'>) {
  const getAbsolutePath = (localPath: string) => `${fileSystem.DocumentDirectoryPath}/${localPath}`;

  const hasFile = (localPath: string) => fileSystem.exists(getAbsolutePath(localPath));

  const getSizeBytes = async (localPath: string) =>
    (await fileSystem.stat(getAbsolutePath(localPath))).size;

  /** The range must lie within the file: Android fails at the end of a file. */
  const readBase64 = async (localPath: string, offsetBytes: number, lengthBytes: number) =>
    // On iOS, a length of 0 would read the whole file.
    lengthBytes === 0
      ? ''
      : fileSystem.read(getAbsolutePath(localPath), lengthBytes, offsetBytes, 'base64');

  return {
    getAbsolutePath,
    getSizeBytes,
    hasFile,
    readBase64,

    /** iCloud would restore these files without their records, so they are not backed up. */
    async createDirectories(): Promise<void> {
      for (const directory of STORAGE_DIRECTORIES) {
        await fileSystem.mkdir(getAbsolutePath(directory), { NSURLIsExcludedFromBackupKey: true });
      }
    },

    createTemporaryPath: () => getLocalPath('tmp', crypto.randomUUID()),

    async listLocalPaths(directory: StorageDirectory): Promise<string[]> {
      const fileNames = await fileSystem.readdir(getAbsolutePath(directory));
      return fileNames.map(fileName => getLocalPath(directory, fileName));
    },

    async assertFreeSpace(sizeBytes: number): Promise<void> {
      const freeBytes = await deviceInfo.getFreeDiskStorage('important');
      const requiredBytes = sizeBytes * FREE_SPACE_FACTOR;
      // Android reports -1 when it cannot tell. A write to a full disk then fails by itself.
      if (freeBytes >= 0 && freeBytes < requiredBytes) {
        const message = `Free space is ${freeBytes} bytes, expected at least ${requiredBytes}`;
        throw new AppError('notEnoughStorage', message);
      }
    },

    /** Reads in chunks, so the UI runs between them and the file is never whole in memory. */
    async computeSha256(localPath: string): Promise<string> {
      const sizeBytes = await getSizeBytes(localPath);
      const hash = crypto.createHash('sha256');
      for (let offsetBytes = 0; offsetBytes < sizeBytes; offsetBytes += READ_CHUNK_BYTES) {
        const lengthBytes = Math.min(READ_CHUNK_BYTES, sizeBytes - offsetBytes);
        hash.update(await readBase64(localPath, offsetBytes, lengthBytes), 'base64');
      }
      return hash.digest('hex');
    },

    /** `destinationPath` must not exist: iOS rejects it and Android overwrites it. */
    async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
      try {
        await fileSystem.moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath));
      } catch (cause) {
        const message = `Could not move ${sourcePath} to ${destinationPath}`;
        throw new AppError('storageFailed', message, { cause });
      }
    },

    /**
     * Deletes a file that no record refers to. Never rejects: the file may be missing already,
     * and the cleanup at launch deletes one that remains.
     */
    async discardFile(localPath: string): Promise<void> {
      await fileSystem.unlink(getAbsolutePath(localPath)).catch(() => {});
    },
  };
}

export type FileStorage = ReturnType<typeof createFileStorage>;
