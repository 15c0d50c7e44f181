import type { DeviceIdentity } from './devices';
import type { ManifestPackage } from './firmware';
import type { LogListing, RemoteLog } from './logs';
import type { CatalogVideo } from './videos';

/**
 * Clients have no timeouts or retries: the services add them. Every method rejects with an
 * `AppError`: aborted, noResponse, httpStatus, invalidResponse, limitExceeded or fileMissing.
 */
export interface RequestOptions {
  signal: AbortSignal;
}

export interface TransferOptions extends RequestOptions {
  /** An upload counts multipart overhead too. A final event is not guaranteed. */
  onProgress(transferredBytes: number): void;
}

/** The file can be shorter than `contentLengthBytes`. A rejected download can leave a partial file. */
export interface DownloadResult {
  /** The size of the written file. */
  sizeBytes: number;
  contentLengthBytes: number | null;
}

export interface DeviceClient {
  probeDevice(options: RequestOptions): Promise<DeviceIdentity>;
  listLogs(options: RequestOptions): Promise<LogListing>;
  downloadLog(
    log: Pick<RemoteLog, 'name' | 'type'>,
    destinationPath: string,
    options: TransferOptions,
  ): Promise<DownloadResult>;
  /** Resolves when the device accepts the upload, which does not prove that it installed it. */
  installFirmware(packagePath: string, options: TransferOptions): Promise<void>;
  readFirmwareVersion(options: RequestOptions): Promise<Omit<DeviceIdentity, 'model'>>;
}

export interface UpdateManifest {
  fetchPackages(options: RequestOptions): Promise<ManifestPackage[]>;
  downloadPackage(
    url: string,
    destinationPath: string,
    options: TransferOptions,
  ): Promise<DownloadResult>;
}

export interface VideoListing {
  videos: CatalogVideo[];
  unreadableCount: number;
}

export interface VideoCatalog {
  fetchVideos(options: RequestOptions): Promise<VideoListing>;
}

export interface SupportUploadRequest {
  batchId: string;
  fileId: string;
  absolutePath: string;
  fileName: string;
  note: string;
  contact: string | null;
}

export interface SupportUpload {
  uploadFile(
    request: SupportUploadRequest,
    options: TransferOptions,
  ): Promise<{ referenceCode: string }>;
  checkHealth(options: RequestOptions): Promise<void>;
}

export interface ApiClients {
  deviceClient: DeviceClient;
  supportUpload: SupportUpload;
  updateManifest: UpdateManifest;
  videoCatalog: VideoCatalog;
}
