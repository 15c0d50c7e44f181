import { computeSha256, createByteSource } from '../../dev/simulator/byteSource';
import type { SimulatedConnection, UploadStream } from '../../dev/simulator/SimulatedConnection';
import {
  applyFault,
  createEmptyResponse,
  createFileResponse,
  createJsonResponse,
  type LoggedRequest,
  type SimulatedResponse,
} from '../../dev/simulator/simulatedResponse';
import type { ReceivedUpload, SimulatorSettings } from '../../dev/simulator/simulatorControl';
import { HEALTH_STATUS_CODE } from '../../src/api/vendorProtocol';
import { createSamplePackages, type SimulatedPackage } from './samplePackages';
import { SAMPLE_VIDEOS, type SimulatedVideo } from './sampleVideos';

export const PACKAGES_PATH = '/firmware/packages';
export const MEDIA_PATH = '/videos/media';

const MALFORMED_PACKAGE = { family: 'radar400', version: '1.2.4', sha256: 'not a checksum' };
const MALFORMED_VIDEOS = [{ id: 'no-title', family: 'all' }, 'not an object'];

export type UploadFields = Omit<ReceivedUpload, 'referenceCode' | 'sha256' | 'sizeBytes'>;

interface VendorEnvironment {
  settings: SimulatorSettings;
  notifyChange(): void;
}

const getPackagePath = ({ family, version }: SimulatedPackage) =>
  `${PACKAGES_PATH}/${family}-${encodeURIComponent(version)}.bin`;

const getReferenceCode = (batchId: string) =>
  `RO-${computeSha256(Buffer.from(batchId)).slice(0, 6).toUpperCase()}`;

/** The vendor's behaviour. The fake vendor clients and the HTTP server are its two transports. */
export class SimulatedVendor {
  packages: SimulatedPackage[];
  videos: SimulatedVideo[] = [...SAMPLE_VIDEOS];

  readonly requestLog: LoggedRequest[] = [];
  /** Every upload request, also one that failed or was a repeat. `timeMs` is from `Date.now()`. */
  readonly uploadAttempts: (UploadFields & { timeMs: number })[] = [];
  /** The stored files: one for each idempotency key. */
  readonly receivedUploads: ReceivedUpload[] = [];
  maxConcurrentUploadCount = 0;

  private openUploadCount = 0;

  constructor(
    private readonly environment: VendorEnvironment,
    packageSizeBytes: number,
  ) {
    this.packages = createSamplePackages(packageSizeBytes);
  }

  answerHealth(): SimulatedResponse {
    return createEmptyResponse(HEALTH_STATUS_CODE);
  }

  answerManifest(connection: SimulatedConnection, baseUrl: string): Promise<SimulatedResponse> {
    const { manifestFault } = this.environment.settings;
    const entries = this.packages.map(firmwarePackage => {
      const { content, ...fields } = firmwarePackage;
      return { ...fields, size: content.length, url: baseUrl + getPackagePath(firmwarePackage) };
    });
    const extraEntries = manifestFault === 'malformedPackage' ? [MALFORMED_PACKAGE] : [];
    return applyFault(manifestFault, connection, () =>
      createJsonResponse({ packages: [...entries, ...extraEntries] }),
    );
  }

  async answerPackage(connection: SimulatedConnection, path: string): Promise<SimulatedResponse> {
    const { packageFault } = this.environment.settings;
    const content = this.packages.find(entry => getPackagePath(entry) === path)?.content;
    if (!content) {
      return createEmptyResponse(404);
    }
    const servedContent = packageFault === 'badHash' ? Buffer.from(content).reverse() : content;
    return applyFault(packageFault, connection, () =>
      createFileResponse(createByteSource(servedContent)),
    );
  }

  answerCatalog(connection: SimulatedConnection, baseUrl: string): Promise<SimulatedResponse> {
    const { catalogFault } = this.environment.settings;
    const videos = catalogFault === 'emptyList' ? [] : this.videos;
    const entries = videos.map(({ durationSec, ...fields }) => ({
      ...fields,
      duration: durationSec,
      streamUrl: `${baseUrl}${MEDIA_PATH}/${fields.id}.mp4`,
      thumbUrl: `${baseUrl}${MEDIA_PATH}/${fields.id}.jpg`,
    }));
    const extraEntries = catalogFault === 'malformedEntries' ? MALFORMED_VIDEOS : [];
    return applyFault(catalogFault, connection, () =>
      createJsonResponse({ videos: [...entries, ...extraEntries] }),
    );
  }

  async receiveUpload(
    connection: SimulatedConnection,
    fields: UploadFields,
    upload: UploadStream,
  ): Promise<SimulatedResponse> {
    const { faultyFileName, uploadFault } = this.environment.settings;
    const fault = (faultyFileName ?? fields.fileName) === fields.fileName ? uploadFault : 'none';
    this.uploadAttempts.push({ ...fields, timeMs: Date.now() });
    this.openUploadCount += 1;
    this.maxConcurrentUploadCount = Math.max(this.maxConcurrentUploadCount, this.openUploadCount);
    const content = await connection
      .receiveUpload(upload, fault === 'stalled' ? 0.5 : null)
      .finally(() => (this.openUploadCount -= 1));

    if (fault === 'partialBatch' && this.isSecondFileOfBatch(fields)) {
      return createEmptyResponse(400);
    }
    return applyFault(fault, connection, () => {
      const referenceCode = this.storeUpload(fields, content);
      return fault === 'responseLost'
        ? connection.reset()
        : createJsonResponse({ referenceCode }, 201);
    });
  }

  private isSecondFileOfBatch({ batchId, idempotencyKey }: UploadFields): boolean {
    const batchAttempts = this.uploadAttempts.filter(attempt => attempt.batchId === batchId);
    return [...new Set(batchAttempts.map(attempt => attempt.idempotencyKey))][1] === idempotencyKey;
  }

  private storeUpload(fields: UploadFields, content: Buffer): string {
    const referenceCode = getReferenceCode(fields.batchId);
    if (!this.receivedUploads.some(upload => upload.idempotencyKey === fields.idempotencyKey)) {
      const sha256 = computeSha256(content);
      this.receivedUploads.push({ ...fields, referenceCode, sha256, sizeBytes: content.length });
      this.environment.notifyChange();
    }
    return referenceCode;
  }
}
