import { z } from 'zod';
import { defineUserCallable } from '../common/callables.js';

export const getServerTime = defineUserCallable({ schema: z.object({}) }, ({ nowMs }) => ({
  serverTimeMs: nowMs,
}));
