import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/display/ErrorText';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { formatCount } from '../../helpers/formatNumbers';
import { useImportPreview } from '../../hooks/transfer/useImportPreview';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsFleetLive } from '../../hooks/useFleet';
import { ColumnRow } from './ColumnRow';
import { FileQuestions, getUnansweredMessage } from './FileQuestions';
import { ProgressCard } from './ProgressCard';
import { StepScreen } from './StepScreen';

function getIncompleteMessage(draft) {
  const field = draft.fields.find(
    ({ key, isRequired }) => isRequired && !(key in draft.columnIndexes),
  );
  return field ? `Choose the column for ${field.label}.` : getUnansweredMessage(draft);
}

export function ColumnsStep({ draft, onPlanned, ...stepProps }) {
  const isOffline = useIsOffline();
  const isFleetLive = useIsFleetLive();
  const preview = useImportPreview(draft, onPlanned);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const incompleteMessage = getIncompleteMessage(draft);
  const rowCount = draft.table.rows.length;

  function submitColumns() {
    setIsSubmitted(true);
    if (!incompleteMessage) preview.run();
  }

  if (preview.isRunning) {
    return (
      <StepScreen {...stepProps} step="preview">
        <ProgressCard
          title="Checking the rows"
          message="Nothing is saved yet."
          doneCount={preview.plannedCount}
          totalCount={rowCount}
        />
      </StepScreen>
    );
  }

  const footer = (
    <>
      <ErrorText message={(isSubmitted && incompleteMessage) || preview.errorMessage} />
      <Button
        label={`Preview ${formatCount(rowCount, 'row')}`}
        isDisabled={isOffline || !isFleetLive}
        onPress={submitColumns}
      />
    </>
  );
  return (
    <StepScreen {...stepProps} step="columns" footer={footer}>
      <FileQuestions draft={draft} />
      <SectionTitle title="Match your columns" />
      <ListSection>
        {draft.fields.map((field) => (
          <ColumnRow key={field.key} field={field} draft={draft} />
        ))}
      </ListSection>
    </StepScreen>
  );
}
