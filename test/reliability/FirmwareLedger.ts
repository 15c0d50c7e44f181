import { computeSha256 } from '../../dev/simulator/byteSource';
import type { SimulatedDevice } from '../../dev/simulator/SimulatedDevice';
import type { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import type { SimulatedPackage } from '../fakes/samplePackages';

interface InstallTap {
  serial: string;
  version: string;
  /** The device had no open attempt, so no "Do not fly" is due while this one runs. */
  isFirstAttempt: boolean;
  hasSentPackage: boolean;
}

interface SentPackage {
  serial: string;
  family: string;
  /** What the device ran when the request arrived. */
  fromVersion: string;
  /** Undefined if the vendor never published these bytes. */
  published: SimulatedPackage | undefined;
  wasTapped: boolean;
}

/** The sample versions of the annunciator in install order, independent of the app's ordering. */
export const RADAR_VERSIONS = ['1.2.2', '1.2.21', '1.2.3', '1.2.4'];

export const hasReached = (version: string, targetVersion: string) =>
  version === targetVersion ||
  RADAR_VERSIONS.slice(RADAR_VERSIONS.indexOf(targetVersion) + 1 || Infinity).includes(version);

/** What the user tapped and what the devices received and reported. It reads no app state. */
export class FirmwareLedger {
  /** The taps whose install has not ended, in the current run of the app. */
  readonly runningTaps = new Set<InstallTap>();
  readonly sentPackages: SentPackage[] = [];
  /** Each `${serial} ${version}` that a device has reported. */
  readonly reportedVersions = new Set<string>();
  /** By serial: the version that was sent, until the device reports it or support clears it. */
  readonly unconfirmedVersions = new Map<string, string>();
  /** The serials with a tap since the app last showed them without a warning. */
  readonly attemptedSerials = new Set<string>();

  private readonly publishedPackages: SimulatedPackage[];

  constructor(private readonly world: SimulatedWorld) {
    this.publishedPackages = [...world.vendor.packages];
    Object.values(world.devices).forEach(device => this.observeDevice(device));
  }

  /** Replaces the vendor's manifest. */
  publishPackages(packages: SimulatedPackage[]): void {
    this.world.vendor.packages = packages;
    this.publishedPackages.push(...packages);
  }

  recordTap(serial: string, version: string): InstallTap {
    const isFirstAttempt = !this.unconfirmedVersions.has(serial);
    const tap = { serial, version, isFirstAttempt, hasSentPackage: false };
    this.runningTaps.add(tap);
    this.attemptedSerials.add(serial);
    return tap;
  }

  /** A warning for any other serial is false from now on, until its next tap. */
  closeAttemptsExcept(openSerials: (string | undefined)[]): void {
    const tappedSerials = [...this.runningTaps].map(tap => tap.serial);
    for (const serial of this.attemptedSerials) {
      if (!openSerials.includes(serial) && !tappedSerials.includes(serial)) {
        this.attemptedSerials.delete(serial);
      }
    }
  }

  private observeDevice(device: SimulatedDevice): void {
    for (const methodName of ['answerProbe', 'answerVersion'] as const) {
      const answerRequest = device[methodName].bind(device);
      device[methodName] = () => {
        this.recordReport(device);
        return answerRequest();
      };
    }
    const receiveFirmware = device.receiveFirmware.bind(device);
    device.receiveFirmware = (connection, upload) => {
      const chunks = [...(upload.chunks as Iterable<Buffer>)];
      this.recordUpload(device, computeSha256(Buffer.concat(chunks)));
      return receiveFirmware(connection, { ...upload, chunks });
    };
  }

  private recordReport({ firmwareVersion, serial }: SimulatedDevice): void {
    this.reportedVersions.add(`${serial} ${firmwareVersion}`);
    const sentVersion = this.unconfirmedVersions.get(serial);
    if (sentVersion && hasReached(firmwareVersion, sentVersion)) {
      this.unconfirmedVersions.delete(serial);
    }
  }

  private recordUpload({ family, firmwareVersion, serial }: SimulatedDevice, sha256: string): void {
    const published = this.publishedPackages.find(entry => entry.sha256 === sha256);
    const tap = [...this.runningTaps].find(
      entry =>
        !entry.hasSentPackage && entry.serial === serial && entry.version === published?.version,
    );
    if (tap) {
      tap.hasSentPackage = true;
    }
    const wasTapped = tap !== undefined;
    this.sentPackages.push({ serial, family, fromVersion: firmwareVersion, published, wasTapped });
    this.unconfirmedVersions.set(serial, published?.version ?? 'unknown');
  }
}
