import { findAssetBySerial } from '@mastwatch/functions/domain/siteAssets';
import { REJECTION_REASONS } from '@mastwatch/functions/domain/telemetry/rejectionReasons';
import { useNavigation } from '@react-navigation/native';
import { Hint } from '../../../components/fields/Hint';
import { ListRow } from '../../../components/layout/ListRow';
import { ListSection } from '../../../components/layout/ListSection';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { describeRejectedPoint } from '../../../helpers/admin/gatewayStatus';
import { formatAge } from '../../../helpers/formatTimes';
import { useDataClock } from '../../../hooks/useClock';
import { useIsOffline } from '../../../hooks/useConnection';

/** Opens the point's asset, or a new asset with the point's serial. */
function RejectedPointRow({ siteId, rejectedPoint, assets }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { nowMs } = useDataClock();
  const { assetSerial: serial, reason, receivedAt } = rejectedPoint;
  const asset = findAssetBySerial(assets, serial);
  const openAsset = () => navigation.navigate('AssetEdit', { siteId, assetId: asset?.id, serial });

  return (
    <ListRow
      icon="close-circle-outline"
      iconColor="major"
      title={describeRejectedPoint(rejectedPoint, asset)}
      subtitle={`${REJECTION_REASONS[reason]}\nLast sent ${formatAge(receivedAt, nowMs)}`}
      onPress={serial && !isOffline ? openAsset : undefined}
    />
  );
}

export function RejectedPointsSection({ siteId, rejectedPoints, assets }) {
  return (
    <>
      <SectionTitle title="Last rejected points" />
      <ListSection>
        {rejectedPoints.length === 0 ? (
          <ListRow
            icon="check-circle-outline"
            iconColor="online"
            title="Every point was accepted"
          />
        ) : (
          rejectedPoints.map((rejectedPoint, index) => (
            <RejectedPointRow
              key={index}
              siteId={siteId}
              rejectedPoint={rejectedPoint}
              assets={assets}
            />
          ))
        )}
      </ListSection>
      {rejectedPoints.length > 0 ? (
        <Hint>
          The rest of each message was kept. Tap a point to add its asset or edit the point map.
        </Hint>
      ) : null}
    </>
  );
}
