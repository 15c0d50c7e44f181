import { readdirSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { typography } from '../../src/constants/theme';
import { readTextFile, resolveRepositoryPath } from '../../scripts/repository';

export const EXAMPLE_ENVIRONMENT = { ...parseEnv(readTextFile('.env.example')) };

export const EXAMPLE_DEVICE_HOST = new URL(EXAMPLE_ENVIRONMENT.DEVICE_BASE_URL).hostname;

export const THEME_FONT_FILE_NAMES = [
  ...new Set(Object.values(typography).map(({ fontFamily }) => `${fontFamily}.ttf`)),
];

export const listFiles = directory =>
  readdirSync(resolveRepositoryPath(directory), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => resolveRepositoryPath(entry.parentPath, entry.name));

const PNG_ALPHA_COLOR_TYPES = [4, 6];

export function readPngHeader(filePath) {
  const bytes = readFileSync(resolveRepositoryPath(filePath));
  return {
    widthPx: bytes.readUInt32BE(16),
    heightPx: bytes.readUInt32BE(20),
    hasAlphaChannel: PNG_ALPHA_COLOR_TYPES.includes(bytes.readUInt8(25)),
  };
}
