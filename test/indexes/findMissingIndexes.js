import { sortBy } from 'es-toolkit';

/** The order of the fields before the last does not matter, since they are equality filters. */
function getIndexKey({ collectionGroup, queryScope, fields }) {
  const fieldKeys = [...sortBy(fields.slice(0, -1), ['fieldPath']), fields.at(-1)].map(
    ({ fieldPath, order, arrayConfig }) => [fieldPath, order ?? arrayConfig],
  );
  return JSON.stringify([collectionGroup, queryScope, fieldKeys]);
}

function listDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, ...override }) =>
    override.indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
}

function convertReport({ index: { name, queryScope, fields } }) {
  return {
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)[1],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  };
}

/**
 * Lists the indexes in the emulator's indexUsage reports that indexConfig, the content of
 * firestore.indexes.json, does not declare. They have the format of that file.
 */
export function findMissingIndexes(reports, indexConfig) {
  const declaredKeys = listDeclaredIndexes(indexConfig).map(getIndexKey);
  return reports.map(convertReport).filter((index) => !declaredKeys.includes(getIndexKey(index)));
}
