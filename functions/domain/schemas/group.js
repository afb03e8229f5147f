import { z } from 'zod';
import { getComparisonKey } from '../text.js';
import {
  createTextSchema,
  describeRule,
  documentIdSchema,
  expectedVersionSchema,
  makeNullable,
} from './fields.js';

/** What users read in place of a group's name for sites whose groupId is null. */
export const UNGROUPED_NAME = 'Ungrouped';

export function isUngroupedName(name) {
  return getComparisonKey(name) === getComparisonKey(UNGROUPED_NAME);
}

export function createGroupNameSchema({ isOptional }) {
  return createTextSchema({ label: 'Group name', maxLength: 60, isOptional });
}

export const groupSchema = z.object({
  name: createGroupNameSchema({ isOptional: false }).refine(
    (name) => !isUngroupedName(name),
    describeRule(
      `must not be the reserved name ${UNGROUPED_NAME}`,
      `“${UNGROUPED_NAME}” is kept for sites without a group. Choose another name.`,
    ),
  ),
});

export const saveGroupSchema = groupSchema.extend({
  groupId: makeNullable(documentIdSchema),
  expectedVersion: expectedVersionSchema,
});

export const deleteGroupSchema = z.object({ groupId: documentIdSchema });
