const MAX_QUOTED_LENGTH = 80;

/** Returns value as JSON, truncated for use in an error message. */
export function quoteValue(value) {
  // JSON.parse accepts nesting that overflows the stack of JSON.stringify.
  const omitNestedObjects = (_key, child) =>
    child !== value && child !== null && typeof child === 'object' ? '…' : child;
  const json = JSON.stringify(value, omitNestedObjects) ?? 'undefined';
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}

/**
 * Parses input with schema. Returns {data}, or {error: {field, message, userMessage}} for the
 * first issue, where message is technical and names the field and its value.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { data: result.data };

  const [issue] = result.error.issues;
  const field = issue.path.join('.') || 'body';
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  const requirement = issue.params?.requirement ?? `is invalid (${issue.message})`;
  const message = `${field} ${requirement}, got ${quoteValue(value)}`;
  return { error: { field, message, userMessage: issue.message } };
}
