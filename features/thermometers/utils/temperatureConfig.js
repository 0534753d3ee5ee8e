import { z } from 'zod';

/** The config of a tile that shows temperatures. A null `unit` follows Settings. */
export const temperatureConfigSchema = z.object({ unit: z.enum(['C', 'F']).nullable().default(null) });
