import { useState } from 'react';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { ListRow } from '../../../components/layout/ListRow';
import { ListSection } from '../../../components/layout/ListSection';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { formatRecentTime } from '../../../helpers/formatTimes';
import { useCopyText } from '../../../hooks/admin/useCopyText';
import { useClock } from '../../../hooks/useClock';
import { useIsOffline } from '../../../hooks/useConnection';

function CopyRow({ label, text }) {
  const copyText = useCopyText(label);
  return (
    <ListRow
      aria-label={`Copy ${label}: ${text}`}
      title={label}
      subtitle={text}
      trailing={<Icon name="content-copy" color="accentText" size={20} />}
      onPress={() => copyText(text)}
    />
  );
}

/** The settings to enter on the gateway, and the replacement of its key. */
export function ConnectionSection({ site, endpointUrl, onReplaceKey }) {
  const clock = useClock();
  const isOffline = useIsOffline();
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <>
      <SectionTitle title="Connection" />
      <ListSection>
        <CopyRow label="Endpoint" text={endpointUrl} />
        <CopyRow label="Gateway ID" text={site.gatewayId} />
        {site.gatewayKeyIssuedAt === null ? null : (
          <ListRow
            aria-label="Replace key"
            title="Key"
            subtitle={`Issued ${formatRecentTime(site.gatewayKeyIssuedAt, clock)}`}
            trailing={
              <AppText variant="bodyStrong" color="accentText">
                Replace
              </AppText>
            }
            isDisabled={isOffline}
            onPress={() => setIsReplacing(true)}
          />
        )}
      </ListSection>
      {isReplacing ? (
        <ConfirmSheet
          title="Replace the gateway key?"
          message={`The current key stops working at once. ${site.name} can’t report or take commands until the new key is on its gateway.`}
          confirmLabel="Revoke and replace"
          isDestructive
          successMessage="New key issued"
          onConfirm={onReplaceKey}
          onClose={() => setIsReplacing(false)}
        />
      ) : null}
    </>
  );
}
