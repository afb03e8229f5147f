import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { EmptyState } from '../../components/states/StateViews';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { useImportFilePicker } from '../../hooks/transfer/useImportDraft';
import { TemplateRow } from './ShareRows';
import { StepScreen } from './StepScreen';

const TEXTS = {
  sites: {
    requirement:
      'Each row needs a site code. Names, groups, coordinates and gateway IDs are optional.',
    repeat: 'A known code updates its site. Empty cells change nothing.',
  },
  assets: {
    requirement: 'Each row needs its site’s code, a serial and a type. Import the sites first.',
    repeat: 'A known site and serial updates that asset. Empty cells change nothing.',
  },
};

export function FileStep({ kind, onRead }) {
  const picker = useImportFilePicker(kind, onRead);
  return (
    <StepScreen
      importKind={kind}
      step="file"
      footer={<Button label="Choose a CSV file" isBusy={picker.isRunning} onPress={picker.run} />}
    >
      {picker.errorMessage ? (
        <Notice
          icon="file-alert-outline"
          color="critical"
          title="Couldn’t read that file"
          message={picker.errorMessage}
        />
      ) : null}
      <EmptyState
        icon="file-table-outline"
        title={`One row for each ${IMPORT_KINDS[kind].noun}`}
        message={TEXTS[kind].requirement}
      />
      <ListSection>
        <ListRow
          icon="table-column"
          title="Keep your own column names"
          subtitle="You match them in the next step. Up to 20,000 rows and 10 MB."
        />
        <ListRow icon="shield-check-outline" title="Safe to repeat" subtitle={TEXTS[kind].repeat} />
        <TemplateRow kind={kind} title="Get the template" />
      </ListSection>
    </StepScreen>
  );
}
