import { useMemo, useState } from 'react';
import { analyzeColumns } from '../../helpers/csv/convertRows';
import { CsvFileError } from '../../helpers/csv/CsvFileError';
import { guessColumns, setColumnIndex } from '../../helpers/csv/guessColumns';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { parseTable, treatHeaderAsData } from '../../helpers/csv/parseTable';
import { readFileText } from '../../helpers/csv/readFileText';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

const INITIAL_ANSWERS = {
  hasHeader: true,
  replacesForbiddenCharacters: false,
  allowsAllCommands: false,
};

/** Returns an action that lets the user pick a file, then calls onRead with {name, table}. */
export function useImportFilePicker(kind, onRead) {
  const { files } = useServices();
  const [refusalMessage, setRefusalMessage] = useState(null);

  const action = useAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    setRefusalMessage(null);
    try {
      const table = parseTable(await readFileText(file), IMPORT_KINDS[kind].fields);
      onRead({ name: file.name, table });
    } catch (error) {
      if (!(error instanceof CsvFileError)) throw error;
      setRefusalMessage(error.userMessage);
    }
  });
  return { ...action, errorMessage: action.errorMessage ?? refusalMessage };
}

/** Holds the user's choices about how to read parsedTable: its columns, and their answers. */
export function useImportDraft(kind, parsedTable) {
  const { fields } = IMPORT_KINDS[kind];
  const [columnIndexes, setColumnIndexes] = useState(() =>
    guessColumns(parsedTable.headers, fields),
  );
  const [answers, setAnswers] = useState(INITIAL_ANSWERS);

  const { hasHeader } = answers;
  const table = useMemo(
    () => (hasHeader ? parsedTable : treatHeaderAsData(parsedTable)),
    [parsedTable, hasHeader],
  );
  const analysis = useMemo(
    () => analyzeColumns(table, fields, columnIndexes),
    [table, fields, columnIndexes],
  );

  return {
    kind,
    fields,
    table,
    columnIndexes,
    answers,
    ...analysis,
    setColumn: (field, index) =>
      setColumnIndexes((indexes) => setColumnIndex(indexes, field, index)),
    setAnswer: (name, answer) => setAnswers((previous) => ({ ...previous, [name]: answer })),
  };
}
