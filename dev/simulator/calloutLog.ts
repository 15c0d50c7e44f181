import { createByteSource, joinByteSources, type ByteSource } from './byteSource';

/** Lines have one length, so that any range of a log can be generated without the rest. */
const LINE_LENGTH_BYTES = 44;
const LINE_INTERVAL_SEC = 4;
const SECONDS_PER_DAY = 86_400;

/** One circuit, from the take-off to the landing: height in feet, gear position, event. */
const CIRCUIT = (
  [
    [0, 'DN', 'SELF TEST OK'],
    [0, 'DN', 'TAKE-OFF ROLL'],
    [12, 'DN', 'AIRBORNE'],
    [85, 'DN', 'CLIMB'],
    [190, 'UP', 'GEAR RETRACTED'],
    [340, 'UP', 'CLIMB'],
    [395, 'UP', 'OUT OF RANGE'],
    [390, 'UP', 'IN RANGE'],
    [370, 'UP', 'SAY Check gear'],
    [335, 'DN', 'GEAR LOCKED'],
    [300, 'DN', 'SAY Three hundred'],
    [200, 'DN', 'SAY Two hundred'],
    [100, 'DN', 'SAY One hundred'],
    [70, 'DN', 'SAY Seventy'],
    [50, 'DN', 'SAY Fifty'],
    [30, 'DN', 'SAY Thirty'],
    [20, 'DN', 'SAY Twenty'],
    [10, 'DN', 'SAY Ten'],
    [5, 'DN', 'SAY Five'],
    [2, 'DN', 'SAY Two'],
    [1, 'DN', 'SAY One'],
    [0, 'DN', 'TOUCHDOWN'],
  ] as const
).map(([heightFt, gear, event]) => `${String(heightFt).padStart(4)} ft  G:${gear}  ${event}`);

const padLine = (text: string, lengthBytes: number) => `${text.padEnd(lengthBytes - 1)}\n`;

function formatTimeOfDay(timeSec: number): string {
  const secondOfDay = ((timeSec % SECONDS_PER_DAY) + SECONDS_PER_DAY) % SECONDS_PER_DAY;
  return [secondOfDay / 3600, (secondOfDay / 60) % 60, secondOfDay % 60]
    .map(value => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}

function createLineSource(lineCount: number, endTimeSec: number): ByteSource {
  // Counting from the end makes every log finish with a landing.
  const formatLine = (lineIndex: number) => {
    const remainingCount = lineCount - 1 - lineIndex;
    const time = formatTimeOfDay(endTimeSec - remainingCount * LINE_INTERVAL_SEC);
    const entry = CIRCUIT[CIRCUIT.length - 1 - (remainingCount % CIRCUIT.length)];
    return padLine(`${time} ${entry}`, LINE_LENGTH_BYTES);
  };
  return {
    sizeBytes: lineCount * LINE_LENGTH_BYTES,
    readRange(start, end) {
      const firstIndex = Math.floor(start / LINE_LENGTH_BYTES);
      const length = Math.ceil(end / LINE_LENGTH_BYTES) - firstIndex;
      const lines = Array.from({ length }, (_, index) => formatLine(firstIndex + index));
      const phase = start % LINE_LENGTH_BYTES;
      return Buffer.from(lines.join('')).subarray(phase, phase + end - start);
    },
  };
}

/** A text log of exactly `sizeBytes`. It starts with `title`, which makes its content unique. */
export function createCalloutLog(title: string, sizeBytes: number, endTimeMs: number): ByteSource {
  const titleLine = Buffer.from(`# ${title}`);
  const lineCount = Math.max(Math.floor((sizeBytes - titleLine.length - 1) / LINE_LENGTH_BYTES), 0);
  const header = Buffer.alloc(sizeBytes - lineCount * LINE_LENGTH_BYTES, ' ');
  header.fill('\n', Math.max(header.length - 1, 0));
  titleLine.copy(header);
  const lines = createLineSource(lineCount, Math.floor(endTimeMs / 1000));
  return joinByteSources(createByteSource(header), lines);
}
