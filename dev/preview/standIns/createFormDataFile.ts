import type { FormDataFileSource } from '../../../src/types/platformModules';
import { getFile } from './fileSystem/opfs';

export async function createFormDataFile({ absolutePath, fileName }: FormDataFileSource) {
  // React Native's FormData encodes the name in this way, and a browser's does not.
  const encodedName = encodeURIComponent(fileName.replaceAll('/', '_'));
  return new File([await getFile(absolutePath)], encodedName, { type: 'application/octet-stream' });
}
