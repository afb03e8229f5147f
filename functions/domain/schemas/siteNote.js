import { z } from 'zod';
import { createTextSchema } from './fields.js';

/** firestore.rules holds the same limit. */
export const siteNoteSchema = z.object({
  text: createTextSchema({ label: 'Note', maxLength: 1000 }),
});
