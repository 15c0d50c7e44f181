/** Access to the origin private file system (OPFS) by absolute path. */

declare global {
  interface FileSystemFileHandle {
    /** Browsers implement this for OPFS, but the DOM type declarations omit it. */
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export const DOCUMENT_DIRECTORY_PATH = '/Documents';
export const CACHES_DIRECTORY_PATH = '/Caches';

/** Like the library, this strips "file://" and decodes nothing. */
function splitPath(path: string): string[] {
  return path
    .replace(/^file:\/\//, '')
    .split('/')
    .filter(Boolean);
}

async function openDirectories(names: string[], options?: FileSystemGetDirectoryOptions) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export function getDirectoryHandle(path: string, options?: FileSystemGetDirectoryOptions) {
  return openDirectories(splitPath(path), options);
}

/** Rejects if the parent directory is missing. */
export async function resolveParent(path: string) {
  const names = splitPath(path);
  return { directory: await openDirectories(names.slice(0, -1)), name: names.at(-1) ?? '' };
}

export async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  const { directory, name } = await resolveParent(path);
  return directory.getFileHandle(name, options);
}

export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

/** Creates or truncates the file. Its content changes when the stream closes. */
export async function openFileForWriting(path: string): Promise<FileSystemWritableFileStream> {
  return (await getFileHandle(path, { create: true })).createWritable();
}

/** Returns null if nothing exists at `path`. */
export async function getEntryKind(path: string): Promise<FileSystemHandleKind | null> {
  try {
    await getFileHandle(path);
    return 'file';
  } catch (error) {
    switch ((error as DOMException).name) {
      case 'TypeMismatchError':
        return 'directory';
      case 'NotFoundError':
        return null;
      default:
        throw error;
    }
  }
}
