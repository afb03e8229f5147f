import { z } from 'zod';

export const MAX_IMPORT_ROWS = 500;

/** Rows are validated one by one later, so that an invalid row refuses only itself. */
export const importSchema = z.object({
  rows: z.array(z.unknown()).max(MAX_IMPORT_ROWS),
  dryRun: z.boolean().default(false),
});
