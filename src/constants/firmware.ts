import type { DeviceFamily } from './deviceFamilies';

/** A version that is installed between two others, whatever its number. It is never the latest. */
interface IntermediateVersion {
  version: string;
  previousVersion: string;
  nextVersion: string;
}

export const INTERMEDIATE_VERSIONS: Partial<Record<DeviceFamily, IntermediateVersion>> = {
  radar400: { version: '1.2.21', previousVersion: '1.2.2', nextVersion: '1.2.3' },
};

export const MANIFEST_CHECK_INTERVAL_MS = 60 * 60_000;

/** Longer than for other transfers: progress pauses while the device writes to its flash memory. */
export const INSTALL_IDLE_TIMEOUT_MS = 30_000;

export const VERIFY_POLL_INTERVAL_MS = 2_000;
export const VERIFY_TIMEOUT_MS = 120_000;

/** After this much silence, the phone has probably joined another network. */
export const REJOIN_HINT_DELAY_MS = 10_000;

/** For this long after an install started, the device may still be busy with it. */
export const MAX_INSTALL_DURATION_MS = 10 * 60_000;
