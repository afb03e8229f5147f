/**
 * Builds a query of sdk, which is the full or the Lite Firestore module. querySpec is
 * {collectionName, filters?: [[field, operator, value]], order?: [field, direction], maxCount?}.
 * A number compared with a field that ends in "At" is epoch milliseconds.
 */
export function buildQuery(sdk, orgId, { collectionName, filters = [], order, maxCount }) {
  const constraints = filters.map(([field, operator, value]) => {
    const isTime = field.endsWith('At') && typeof value === 'number';
    return sdk.where(field, operator, isTime ? new Date(value) : value);
  });
  if (order) constraints.push(sdk.orderBy(...order));
  if (maxCount) constraints.push(sdk.limit(maxCount));
  const collectionRef = sdk.collection(sdk.getFirestore(), 'orgs', orgId, collectionName);
  return sdk.query(collectionRef, ...constraints);
}
