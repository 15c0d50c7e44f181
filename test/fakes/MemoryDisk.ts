import { posix } from 'node:path';

const MAX_FILE_NAME_BYTES = 255;

export function createFileError(code: string, path: string): Error {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

/** A phone's files, by absolute path. It outlives the app's process. */
export class MemoryDisk {
  /** The largest range that the app has read into JavaScript. */
  maxReadBytes = 0;

  private containerPath = '/data/container-1';
  private files = new Map<string, Buffer[]>();
  private directories = new Set([this.documentsPath, this.cachesPath]);

  get documentsPath(): string {
    return `${this.containerPath}/Documents`;
  }

  get cachesPath(): string {
    return `${this.containerPath}/Caches`;
  }

  /** Changes the absolute path of every file, as an app update does on iOS. */
  moveContainer(containerPath = `${this.containerPath}-moved`): void {
    const movePath = (path: string) => containerPath + path.slice(this.containerPath.length);
    this.files = new Map([...this.files].map(([path, chunks]) => [movePath(path), chunks]));
    this.directories = new Set([...this.directories].map(movePath));
    this.containerPath = containerPath;
  }

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  hasDirectory(path: string): boolean {
    return this.directories.has(path);
  }

  createDirectory(path: string): void {
    if (!this.hasDirectory(path)) {
      this.assertWritable(path);
      if (this.hasFile(path)) {
        throw createFileError('EEXIST', path);
      }
      this.createDirectory(posix.dirname(path));
      this.directories.add(path);
    }
  }

  readFile(path: string): Buffer {
    const chunks = this.getChunks(path);
    const content = chunks.length === 1 && chunks[0] ? chunks[0] : Buffer.concat(chunks);
    this.files.set(path, [content]);
    return content;
  }

  /** The parent directory must exist. */
  writeFile(path: string, content: Buffer): void {
    this.assertWritable(path);
    if (!this.hasDirectory(posix.dirname(path))) {
      throw createFileError('ENOENT', posix.dirname(path));
    }
    this.files.set(path, [content]);
  }

  /** Like an open descriptor, this writes to nowhere if the file was deleted meanwhile. */
  appendToFile(path: string, chunk: Buffer): void {
    this.files.get(path)?.push(chunk);
  }

  /** Deletes a file, or a directory with its content. */
  deletePath(path: string): void {
    if (this.files.delete(path)) {
      return;
    }
    if (!this.directories.delete(path)) {
      throw createFileError('ENOENT', path);
    }
    this.getDescendants(path).forEach(descendant => {
      this.files.delete(descendant);
      this.directories.delete(descendant);
    });
  }

  listDirectory(path: string): string[] {
    if (!this.hasDirectory(path)) {
      throw createFileError('ENOENT', path);
    }
    return this.getDescendants(path)
      .filter(descendant => posix.dirname(descendant) === path)
      .map(child => posix.basename(child));
  }

  /** Returns the sorted paths of all files under `directoryPath`, relative to it. */
  listFiles(directoryPath = this.documentsPath): string[] {
    return this.getDescendants(directoryPath)
      .filter(path => this.hasFile(path))
      .map(path => path.slice(directoryPath.length + 1))
      .sort();
  }

  private getChunks(path: string): Buffer[] {
    const chunks = this.files.get(path);
    if (!chunks) {
      throw createFileError('ENOENT', path);
    }
    return chunks;
  }

  private getDescendants(path: string): string[] {
    return [...this.directories, ...this.files.keys()].filter(entry =>
      entry.startsWith(`${path}/`),
    );
  }

  private assertWritable(path: string): void {
    if (!path.startsWith(`${this.containerPath}/`) || posix.normalize(path) !== path) {
      throw createFileError('EACCES', path);
    }
    if (Buffer.byteLength(posix.basename(path)) > MAX_FILE_NAME_BYTES) {
      throw createFileError('ENAMETOOLONG', path);
    }
  }
}
