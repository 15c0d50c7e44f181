import { datetimeRegex, z } from 'zod/v3';

/** ISO 8601 in UTC. `z.string().datetime()` would compile this pattern again for each value. */
export const timestampSchema = z.string().regex(datetimeRegex({}));
