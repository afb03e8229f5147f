import { isWritePlan } from '@mastwatch/functions/domain/imports/plans';
import { listNewGroupNames } from '@mastwatch/functions/domain/imports/planSiteImport';
import { useMemo } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { groupEntriesByOutcome } from '../../helpers/csv/planImport';
import { formatCount, formatNumber } from '../../helpers/formatNumbers';
import { joinDetails } from '../../helpers/text';
import { useIsOffline } from '../../hooks/useConnection';
import { EntryList } from './EntryList';
import { StepScreen } from './StepScreen';

const MAX_LISTED_GROUP_COUNT = 6;

function NewGroupsNotice({ names }) {
  const unlistedCount = names.length - MAX_LISTED_GROUP_COUNT;
  return (
    <Notice
      icon="folder-plus-outline"
      color="accentText"
      title={`${formatCount(names.length, 'group')} will be created`}
      message={joinDetails(
        ...names.slice(0, MAX_LISTED_GROUP_COUNT),
        unlistedCount > 0 && `${formatNumber(unlistedCount)} more`,
      )}
    />
  );
}

/** onImport receives the entries that create or update a record. */
export function PreviewStep({ draft, entries, onImport, ...stepProps }) {
  const isOffline = useIsOffline();
  const entriesByOutcome = useMemo(() => groupEntriesByOutcome(entries), [entries]);
  const writeEntries = useMemo(() => entries.filter(isWritePlan), [entries]);
  const newGroupNames = useMemo(() => listNewGroupNames(entries), [entries]);
  const hasWrites = writeEntries.length > 0;

  const footer = (
    <Button
      label={
        hasWrites
          ? `Import ${formatCount(writeEntries.length, IMPORT_KINDS[draft.kind].noun)}`
          : 'Nothing to import'
      }
      isDisabled={isOffline || !hasWrites}
      onPress={() => onImport(writeEntries)}
    />
  );
  return (
    <StepScreen {...stepProps} step="preview" isScrollable={false} footer={footer}>
      <EntryList draft={draft} entriesByOutcome={entriesByOutcome}>
        {newGroupNames.length > 0 ? <NewGroupsNotice names={newGroupNames} /> : null}
      </EntryList>
    </StepScreen>
  );
}
