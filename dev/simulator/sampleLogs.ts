import type { DeviceFamily } from '../../src/constants/deviceFamilies';
import { createBinarySource, createByteSource, type ByteSource } from './byteSource';
import { createCalloutLog } from './calloutLog';
import type { LogSet } from './simulatorControl';

export interface SimulatedLog {
  name: string;
  type: string;
  /** Listed as it is. Null stands for a device without a clock. */
  date: string | number | null;
  content: ByteSource;
}

export interface LogOptions extends Partial<Omit<SimulatedLog, 'content'>> {
  name: string;
  /** The size of the generated content. Ignored if `content` is given. */
  sizeBytes?: number;
  content?: string | Buffer;
  /** Logs of one name and size have different generated content if their seeds differ. */
  seed?: string;
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const BINARY_LOG_TYPES = ['raw', 'radar'];

/** Counts from midnight UTC, so that a restarted simulator lists the same dates all day. */
function getPastDate(hoursBeforeMidnight: number): string {
  const midnightMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  return new Date(midnightMs - Math.round(hoursBeforeMidnight * 60) * 60_000).toISOString();
}

/** By default, a text log of type `log` and 1,000 bytes, dated yesterday. */
export function createLog({
  name,
  type = 'log',
  date = getPastDate(8),
  sizeBytes = 1_000,
  content,
  seed = '',
}: LogOptions): SimulatedLog {
  if (content !== undefined) {
    return { name, type, date, content: createByteSource(content) };
  }
  const title = `${seed} ${name}`.trim();
  const generatedContent = BINARY_LOG_TYPES.includes(type)
    ? createBinarySource(title, sizeBytes)
    : createCalloutLog(title, sizeBytes, Date.parse(String(date)) || 0);
  return { name, type, date, content: generatedContent };
}

/** Number, hours before midnight (null is undated), text log size, binary log size (0 is none). */
const SAMPLE_FLIGHTS = [
  [214, 7.67, 412_000, 3_800_000],
  [213, 13.25, 286_400, 0],
  [212, 80.9, 538_100, 21_600_000],
  [211, 153.4, 97_300, 1_240_000],
  [210, 323.2, 174_800, 0],
  [1, null, 4_200, 0],
] as const;

const AWKWARD_NAMES = [
  'flight 12 (night).log',
  'run#3.log',
  '100%.log',
  'a%20b.log',
  'what?.log',
  'a+b&c=d.log',
  '../../escape.log',
  'back\\slash.log',
  `pilot's "best" landing.log`,
  '<b>bold</b>.log',
  'Zürich–Köln.log',
  '着陸ログ.log',
  'تسجيل.log',
  '🛬.log',
  `${'touch_and_go_circuits_with_crosswind_'.repeat(6)}0214.log`,
];

export function getLogTypes(family: DeviceFamily): { textType: string; binaryType: string } {
  return family === 'radar400'
    ? { textType: 'flight', binaryType: 'radar' }
    : { textType: 'log', binaryType: 'raw' };
}

const formatLogNumber = (logNumber: number) => String(logNumber).padStart(4, '0');

function createSampleLogs(family: DeviceFamily, seed: string): SimulatedLog[] {
  const { textType, binaryType } = getLogTypes(family);
  return SAMPLE_FLIGHTS.flatMap(([flightNumber, ageHours, textBytes, binaryBytes]) => {
    const suffix = formatLogNumber(flightNumber);
    const date = ageHours === null ? null : getPastDate(ageHours);
    return [
      { name: `flight_${suffix}.log`, type: textType, sizeBytes: textBytes },
      { name: `${binaryType}_${suffix}.bin`, type: binaryType, sizeBytes: binaryBytes },
    ]
      .filter(({ sizeBytes }) => sizeBytes > 0)
      .map(options => createLog({ ...options, date, seed }));
  });
}

export function createLogSet(logSet: LogSet, family: DeviceFamily, seed: string): SimulatedLog[] {
  const createTextLog = (name: string, index: number, sizeBytes: number) => {
    const date = getPastDate(1 + index * 2);
    return createLog({ name, type: getLogTypes(family).textType, date, sizeBytes, seed });
  };
  switch (logSet) {
    case 'none':
      return [];
    case 'sample':
      return createSampleLogs(family, seed);
    case 'awkwardNames':
      return AWKWARD_NAMES.map((name, index) => createTextLog(name, index, 6_000 + index * 1_700));
    default:
      return Array.from({ length: logSet.logCount }, (_, index) => {
        const name = `flight_${formatLogNumber(logSet.logCount - index)}.log`;
        return createTextLog(name, index, logSet.sizeBytes);
      });
  }
}
