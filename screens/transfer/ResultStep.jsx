import { isWritePlan } from '@mastwatch/functions/domain/imports/plans';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { groupEntriesByOutcome } from '../../helpers/csv/planImport';
import { formatCount } from '../../helpers/formatNumbers';
import { listSitesWithoutKey } from '../../helpers/transfer/keyBatches';
import { useSites } from '../../hooks/useFleet';
import { EntryList } from './EntryList';
import { StepScreen } from './StepScreen';

function NextSteps() {
  const navigation = useNavigation();
  const siteCount = listSitesWithoutKey(useSites()).length;
  return (
    <>
      {siteCount > 0 ? (
        <Button
          label={`Issue keys for ${formatCount(siteCount, 'site')}`}
          onPress={() => navigation.navigate('GatewayKeys')}
        />
      ) : null}
      <Button
        kind={siteCount > 0 ? 'secondary' : 'primary'}
        label="Done"
        onPress={navigation.goBack}
      />
    </>
  );
}

/** entries are the preview's. sentEntries replace those that were sent, with the server's outcomes. */
export function ResultStep({ draft, entries, sentEntries, ...stepProps }) {
  const navigation = useNavigation();
  const entriesByOutcome = useMemo(
    () =>
      groupEntriesByOutcome([...entries.filter((entry) => !isWritePlan(entry)), ...sentEntries]),
    [entries, sentEntries],
  );
  const savedCount = sentEntries.filter((entry) => entry.outcome !== 'refused').length;
  const hasRefusals = entriesByOutcome.refused.length > 0;

  return (
    <StepScreen {...stepProps} step="run" kind="close" isScrollable={false} footer={<NextSteps />}>
      <EntryList draft={draft} entriesByOutcome={entriesByOutcome} initialOutcome="refused">
        <Notice
          icon={savedCount > 0 ? 'check-circle' : 'alert'}
          color={savedCount > 0 ? 'online' : 'major'}
          title={`${formatCount(savedCount, IMPORT_KINDS[draft.kind].noun)} imported`}
          message={
            hasRefusals
              ? 'Share the refused rows, correct them and import that file.'
              : 'No row was refused.'
          }
          actionLabel={draft.kind === 'sites' && savedCount > 0 ? 'Import assets next' : null}
          onAction={() => navigation.push('Import', { kind: 'assets' })}
        />
      </EntryList>
    </StepScreen>
  );
}
