import { MAX_IMPORT_ROWS } from '@mastwatch/functions/domain/schemas/imports';
import { useState } from 'react';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { applyImportResult } from '../../helpers/csv/planImport';
import { useBatchRun } from '../../hooks/transfer/useBatchRun';
import { useImportDraft } from '../../hooks/transfer/useImportDraft';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

function FileImport({ kind, file, onDiscardFile }) {
  const draft = useImportDraft(kind, file.table);
  const [entries, setEntries] = useState(null);
  const run = useBatchRun({
    functionName: IMPORT_KINDS[kind].functionName,
    batchSize: MAX_IMPORT_ROWS,
    getData: (batch) => ({ rows: batch.map((entry) => entry.input), dryRun: false }),
    getResults: applyImportResult,
  });
  const stepProps = { importKind: kind, fileName: file.name };

  if (!entries) {
    return (
      <ColumnsStep
        {...stepProps}
        draft={draft}
        onPlanned={setEntries}
        onPreviousStep={onDiscardFile}
      />
    );
  }
  if (run.itemCount === 0) {
    return (
      <PreviewStep
        {...stepProps}
        draft={draft}
        entries={entries}
        onImport={run.start}
        onPreviousStep={() => setEntries(null)}
      />
    );
  }
  if (run.remainingItems.length > 0) return <ProgressStep {...stepProps} run={run} />;
  return <ResultStep {...stepProps} draft={draft} entries={entries} sentEntries={run.results} />;
}

/** route.params.kind is sites or assets. */
export function ImportScreen({ route }) {
  const { kind } = route.params;
  const [file, setFile] = useState(null);
  if (!file) return <FileStep kind={kind} onRead={setFile} />;
  return <FileImport kind={kind} file={file} onDiscardFile={() => setFile(null)} />;
}
