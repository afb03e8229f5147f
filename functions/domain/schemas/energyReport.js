import { z } from 'zod';
import { countDates } from '../time.js';
import { createDateSchema, describeRule, documentIdSchema } from './fields.js';

export const MAX_REPORT_DAYS = 366;
export const MIN_REPORT_DATE = '2000-01-01';
const MAX_REPORT_DATE = '2999-12-31';

function createReportDateSchema(label) {
  return createDateSchema({ label }).refine(
    (date) => date >= MIN_REPORT_DATE && date <= MAX_REPORT_DATE,
    describeRule(
      `must be in [${MIN_REPORT_DATE}, ${MAX_REPORT_DATE}]`,
      `${label} must be in the years 2000 to 2999.`,
    ),
  );
}

export const reportRangeSchema = z
  .object({
    startDate: createReportDateSchema('First day'),
    endDate: createReportDateSchema('Last day'),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    ...describeRule('must not be before startDate', 'The last day cannot be before the first.'),
    path: ['endDate'],
  })
  .refine(({ startDate, endDate }) => countDates(startDate, endDate) <= MAX_REPORT_DAYS, {
    ...describeRule(
      `must give a range of at most ${MAX_REPORT_DAYS} days`,
      `Choose at most ${MAX_REPORT_DAYS} days.`,
    ),
    path: ['endDate'],
  });

/** The group with the id null is that of the ungrouped sites. */
const scopeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('all') }),
  z.object({ type: z.literal('group'), id: documentIdSchema.nullable() }),
  z.object({ type: z.literal('site'), id: documentIdSchema }),
]);

export const energyReportSchema = reportRangeSchema.safeExtend({
  scope: scopeSchema,
  includeSiteTotals: z.boolean().nullish(),
  includeRankings: z.boolean().nullish(),
});
