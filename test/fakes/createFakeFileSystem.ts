import type { FileSystemModule } from '../../src/types/platformModules';
import { createNodeDownloader } from './createNodeDownloader';
import { createFileError, type MemoryDisk } from './MemoryDisk';

const NODE_ENCODINGS = { ascii: 'latin1', base64: 'base64', utf8: 'utf8' } as const;

/** Where Android and iOS differ, this behaves as the stricter of the two. */
export function createFakeFileSystem(disk: MemoryDisk): FileSystemModule {
  const hasPath = (path: string) => disk.hasFile(path) || disk.hasDirectory(path);

  function copyToNewFile(sourcePath: string, destinationPath: string): void {
    if (hasPath(destinationPath)) {
      throw createFileError('EEXIST', destinationPath);
    }
    disk.writeFile(destinationPath, disk.readFile(sourcePath));
  }

  return {
    ...createNodeDownloader(disk),
    CachesDirectoryPath: disk.cachesPath,
    DocumentDirectoryPath: disk.documentsPath,
    copyFile: async (sourcePath, destinationPath) => copyToNewFile(sourcePath, destinationPath),
    exists: async path => hasPath(path),
    mkdir: async path => disk.createDirectory(path),
    readdir: async path => disk.listDirectory(path),
    unlink: async path => disk.deletePath(path),

    async moveFile(sourcePath, destinationPath) {
      copyToNewFile(sourcePath, destinationPath);
      disk.deletePath(sourcePath);
    },

    async read(path, lengthBytes = 0, offsetBytes = 0, options = 'utf8') {
      const content = disk.readFile(path);
      // A length of 0 differs between the platforms, and Android fails at the end of a file.
      if (lengthBytes <= 0 || offsetBytes < 0 || offsetBytes >= content.length) {
        const range = `length ${lengthBytes} at position ${offsetBytes}`;
        throw new Error(`Cannot read ${range} of ${path}, which has ${content.length} bytes`);
      }
      const bytes = content.subarray(offsetBytes, offsetBytes + lengthBytes);
      disk.maxReadBytes = Math.max(disk.maxReadBytes, bytes.length);
      const encoding = typeof options === 'string' ? options : (options.encoding ?? 'utf8');
      return bytes.toString(NODE_ENCODINGS[encoding]);
    },

    async stat(path) {
      const isDirectory = disk.hasDirectory(path);
      return {
        path,
        originalFilepath: path,
        size: isDirectory ? 0 : disk.readFile(path).length,
        mode: 0,
        ctime: new Date(),
        mtime: new Date(),
        isDirectory: () => isDirectory,
        isFile: () => !isDirectory,
      };
    },
  };
}
