import type { AxiosInstance, AxiosResponse } from 'axios';
import { AppError } from '../lib/AppError';
import type { TransferOptions } from '../types/apiClients';
import type { FormDataFileSource, PlatformModules } from '../types/platformModules';

export type UploadModules = Pick<
  PlatformModules,
  'createFormDataFile' | 'fileSystem' | 'operatingSystem'
>;

interface FilePostRequest {
  path: string;
  fileFieldName: string;
  file: FormDataFileSource;
  textFields?: Record<string, string>;
  headers?: Record<string, string>;
}

/** React Native's ProgressRequestBody counts each byte twice on Android. */
const ANDROID_PROGRESS_FACTOR = 2;

/** Posts a file from disk as multipart/form-data. */
export async function postFile(
  axiosInstance: AxiosInstance,
  { createFormDataFile, fileSystem, operatingSystem }: UploadModules,
  { path, fileFieldName, file, textFields = {}, headers }: FilePostRequest,
  { signal, onProgress }: TransferOptions,
): Promise<AxiosResponse<unknown>> {
  // On iOS, a request with a missing file never settles.
  if (!(await fileSystem.exists(file.absolutePath))) {
    throw new AppError('fileMissing', `No file to upload at ${file.absolutePath}`);
  }

  const formData = new FormData();
  Object.entries(textFields).forEach(([name, value]) => formData.append(name, value));
  formData.append(fileFieldName, (await createFormDataFile(file)) as Blob);

  return axiosInstance.post(path, formData, {
    headers,
    signal,
    onUploadProgress: ({ loaded, event }) =>
      // axios clamps `loaded` to the total, so Android needs the raw value.
      onProgress(operatingSystem === 'android' ? event.loaded / ANDROID_PROGRESS_FACTOR : loaded),
  });
}
