import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/display/AppText';
import { ErrorText } from '../../components/display/ErrorText';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { formatCount } from '../../helpers/formatNumbers';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { listSitesWithoutKey, listUnusedKeyBatches } from '../../helpers/transfer/keyBatches';
import { useClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useConnection';
import { useFleetQuery, useIsFleetLive, useSites } from '../../hooks/useFleet';

const MAX_LISTED_BATCH_COUNT = 20;

function MissingKeysCard({ sites, isDisabled, onIssue }) {
  if (sites.length === 0) {
    return (
      <EmptyState
        icon="check"
        color="online"
        title="No site needs a key"
        message="To replace one site’s key, open that site’s gateway."
      />
    );
  }
  return (
    <EmptyState
      icon="key-variant"
      title={`${formatCount(sites.length, 'site needs', 'sites need')} a key`}
      message="A gateway reports with its site’s key. You get all of the keys once, as a CSV file for your installers."
      action={{
        label: `Issue ${formatCount(sites.length, 'key')}`,
        isDisabled,
        onPress: () => onIssue(sites),
      }}
    />
  );
}

function UnusedBatchRow({ batch: { issuedAt, sites }, isDisabled, onIssue }) {
  const clock = useClock(MINUTE_MS);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={formatCount(sites.length, 'unused key')}
        subtitle={formatDayAndTime(issuedAt, clock)}
        trailing={
          <AppText variant="bodyStrong" color="accentText">
            Issue again
          </AppText>
        }
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          isDestructive
          title={`Replace ${formatCount(sites.length, 'key')}?`}
          message="The earlier keys stop working, also those that your installers already have. Sites that have connected keep theirs."
          confirmLabel="Replace keys"
          onConfirm={() => onIssue(sites)}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

/** Offers keys for the sites without one, and new keys in place of a file that was lost. */
export function KeyOverview({ errorMessage, onIssue }) {
  const sites = useSites();
  const fleetQuery = useFleetQuery();
  const isOffline = useIsOffline();
  // A cached site may have been given its key since, and issuing would revoke that key.
  const isDisabled = !useIsFleetLive() || isOffline;
  const batches = useMemo(
    () => listUnusedKeyBatches(sites).slice(0, MAX_LISTED_BATCH_COUNT),
    [sites],
  );

  return (
    <Screen title="Gateway keys">
      <ErrorText message={errorMessage} />
      <QueryState query={fleetQuery} skeletonHeights={[260]}>
        {() => (
          <MissingKeysCard
            sites={listSitesWithoutKey(sites)}
            isDisabled={isDisabled}
            onIssue={onIssue}
          />
        )}
      </QueryState>
      {batches.length > 0 ? <SectionTitle title="Lost a key file?" /> : null}
      <ListSection>
        {batches.map((batch) => (
          <UnusedBatchRow
            key={batch.issuedAt}
            batch={batch}
            isDisabled={isDisabled}
            onIssue={onIssue}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
