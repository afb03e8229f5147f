/** Reports a broken rule from superRefine, with both wordings of describeRule. */
export function addRuleIssue(context, { field, requirement, userMessage }, parentPath = []) {
  context.addIssue({
    code: 'custom',
    path: [...parentPath, field],
    message: userMessage,
    params: { requirement },
  });
}
