import { z } from 'zod';
import { makeNullable } from './fields.js';

/** The version of the copy that an edit started from; null saves over any version. */
export const expectedVersionSchema = makeNullable(z.int());
