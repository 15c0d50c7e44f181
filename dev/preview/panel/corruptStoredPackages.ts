import { DOCUMENT_DIRECTORY_PATH, getDirectoryHandle } from '../standIns/fileSystem/opfs';

/** Overwrites the start of each downloaded firmware package, and keeps its size. */
export async function corruptStoredPackages(): Promise<void> {
  const directory = await getDirectoryHandle(`${DOCUMENT_DIRECTORY_PATH}/firmware`, {
    create: true,
  });
  for await (const name of directory.keys()) {
    const fileHandle = await directory.getFileHandle(name);
    const stream = await fileHandle.createWritable({ keepExistingData: true });
    await stream.write('corrupted');
    await stream.close();
  }
}
