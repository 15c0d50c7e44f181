import type { FileSystemModule } from '../../../../src/types/platformModules';
import { encodeBase64 } from '../base64';
import { downloadFile, stopDownload } from './downloads';
import {
  CACHES_DIRECTORY_PATH,
  DOCUMENT_DIRECTORY_PATH,
  getDirectoryHandle,
  getEntryKind,
  getFile,
  getFileHandle,
  openFileForWriting,
  resolveParent,
} from './opfs';

const SYSTEM_DIRECTORY_PATHS = [DOCUMENT_DIRECTORY_PATH, CACHES_DIRECTORY_PATH];

/** iOS rejects an existing destination, where Android and OPFS overwrite it. */
async function assertPathUnused(destinationPath: string): Promise<void> {
  if (await getEntryKind(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath} already exists`);
  }
}

export const fileSystem: FileSystemModule = {
  CachesDirectoryPath: CACHES_DIRECTORY_PATH,
  DocumentDirectoryPath: DOCUMENT_DIRECTORY_PATH,
  downloadFile,
  stopDownload,

  async copyFile(sourcePath, destinationPath) {
    await assertPathUnused(destinationPath);
    const file = await getFile(sourcePath);
    await file.stream().pipeTo(await openFileForWriting(destinationPath));
  },

  exists: async path => (await getEntryKind(path)) !== null,

  async mkdir(path) {
    await getDirectoryHandle(path, { create: true });
  },

  async moveFile(sourcePath, destinationPath) {
    await assertPathUnused(destinationPath);
    const { directory, name } = await resolveParent(destinationPath);
    await (await getFileHandle(sourcePath)).move(directory, name);
  },

  async read(path, lengthBytes = 0, offsetBytes = 0, encoding) {
    if (encoding !== 'base64') {
      throw new Error(`encoding is ${JSON.stringify(encoding)}, expected "base64"`);
    }
    const file = await getFile(path);
    // Android fails at the end of a file, and the phones disagree on the meaning of length 0.
    if (lengthBytes <= 0 || offsetBytes >= file.size) {
      const range = `${lengthBytes} bytes at offset ${offsetBytes}`;
      throw new Error(`Cannot read ${range} of ${path}, whose size is ${file.size}`);
    }
    return encodeBase64(file.slice(offsetBytes, offsetBytes + lengthBytes));
  },

  async readdir(path) {
    const names: string[] = [];
    for await (const name of (await getDirectoryHandle(path)).keys()) {
      names.push(name);
    }
    return names;
  },

  async stat(path) {
    const file = (await getEntryKind(path)) === 'directory' ? null : await getFile(path);
    const modifiedAt = new Date(file?.lastModified ?? 0);
    return {
      path,
      originalFilepath: path,
      size: file?.size ?? 0,
      mode: 0o600,
      ctime: modifiedAt,
      mtime: modifiedAt,
      isFile: () => file !== null,
      isDirectory: () => file === null,
    };
  },

  /** Rejects a missing path, as both phones do. */
  async unlink(path) {
    const { directory, name } = await resolveParent(path);
    await directory.removeEntry(name, { recursive: true });
  },
};

/** A phone creates these when it installs the app. */
export async function createSystemDirectories(): Promise<void> {
  await Promise.all(SYSTEM_DIRECTORY_PATHS.map(path => fileSystem.mkdir(path)));
}

export async function eraseFiles(): Promise<void> {
  await Promise.all(SYSTEM_DIRECTORY_PATHS.map(fileSystem.unlink));
  await createSystemDirectories();
}
