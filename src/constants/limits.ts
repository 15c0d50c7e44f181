export const BYTES_PER_MB = 1_000_000;

export const MAX_LISTED_LOG_COUNT = 20_000;
export const MAX_PACKAGE_COUNT = 1_000;
export const MAX_VIDEO_COUNT = 2_000;

export const MAX_UPLOAD_SIZE_BYTES = 100 * BYTES_PER_MB;
export const MAX_NOTE_LENGTH = 1_000;
export const MAX_NICKNAME_LENGTH = 40;

/** A download needs this multiple of its size as free space. */
export const FREE_SPACE_FACTOR = 2;

/** The largest read into JavaScript. Its base64 text stays under 1 MB. */
export const READ_CHUNK_BYTES = 512 * 1024;

/** A larger log starts a new group, so that finished logs are stored before it transfers. */
export const MAX_GROUPED_LOG_BYTES = 250_000;
