import { z } from 'zod';
import { PLAN_KINDS } from '../planning.js';

export const getPlanningReportSchema = z.object({ kind: z.enum(Object.keys(PLAN_KINDS)) });
