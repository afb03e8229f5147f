import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/display/Notice';
import { describeClockOffset, findWrongGatewayId } from '../../../helpers/admin/gatewayStatus';
import { useIsOffline } from '../../../hooks/useConnection';
import { useLiveDocument } from '../../../hooks/useLiveData';

/** Notices for a gateway that sends the wrong ID or the wrong time. */
export function GatewayFaults({ site, readings }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const sources = useLiveDocument('unmatchedMessages', site.id).data?.sources ?? [];
  const wrongGatewayId = findWrongGatewayId({ sources, site, readings });

  return (
    <>
      {wrongGatewayId === null ? null : (
        <Notice
          color="critical"
          title="The gateway ID doesn’t match"
          message={`Messages with this site’s key say “${wrongGatewayId}”, not “${site.gatewayId}”, so they are dropped. Correct it on the gateway or here.`}
          actionLabel="Edit site"
          isActionDisabled={isOffline}
          onAction={() => navigation.navigate('SiteEdit', { siteId: site.id })}
        />
      )}
      {readings?.clockFault ? (
        <Notice
          icon="clock-alert-outline"
          title={`The gateway’s clock is ${describeClockOffset(readings.clockFault.offsetMs)}`}
          message="Mastwatch is correcting the times of its readings. Check the gateway’s time server and clock battery."
        />
      ) : null}
    </>
  );
}
