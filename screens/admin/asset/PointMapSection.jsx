import { getPointDefinition, POINTS } from '@mastwatch/functions/domain/points';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Hint } from '../../../components/fields/Hint';
import { ListRow } from '../../../components/layout/ListRow';
import { ListSection } from '../../../components/layout/ListSection';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { describeConversion, listUnmappedPoints } from '../../../helpers/admin/pointMapping';
import { useSiteReadings } from '../../../hooks/useSiteData';

/** PointMappingScreen returns its result in this route's pointMap parameter. */
function useReturnedPointMap({ setValue }) {
  const { pointMap } = useRoute().params;
  useEffect(() => {
    if (pointMap) setValue('pointMap', pointMap, { shouldDirty: true });
  }, [pointMap, setValue]);
}

export function PointMapSection({ form, siteId }) {
  const navigation = useNavigation();
  const rejectedPoints = useSiteReadings(siteId).data?.rejectedPoints ?? [];
  const [assetType, serial, pointMap] = useWatch({
    control: form.control,
    name: ['type', 'serial', 'pointMap'],
  });
  useReturnedPointMap(form);

  const isComplete = pointMap.length >= Object.keys(POINTS[assetType]).length;
  const unmappedPoints = isComplete ? [] : listUnmappedPoints({ rejectedPoints, serial, pointMap });
  const openMapping = (params) =>
    navigation.navigate('PointMapping', { assetType, pointMap, ...params });

  return (
    <>
      <SectionTitle title="Point map" />
      <ListSection>
        {pointMap.map((entry, entryIndex) => (
          <ListRow
            key={entry.point}
            icon="swap-horizontal"
            iconColor="textMuted"
            title={`${entry.sourcePoint} → ${getPointDefinition(assetType, entry.point).label}`}
            subtitle={describeConversion(entry, assetType)}
            onPress={() => openMapping({ entryIndex })}
          />
        ))}
        {unmappedPoints.map((sourcePoint) => (
          <ListRow
            key={sourcePoint}
            icon="help-circle-outline"
            iconColor="major"
            title={sourcePoint}
            subtitle="Sent by the gateway, not mapped yet"
            onPress={() => openMapping({ sourcePoint })}
          />
        ))}
        {isComplete ? null : (
          <ListRow
            icon="plus"
            title="Map a point"
            titleColor="accentText"
            hasChevron={false}
            onPress={() => openMapping({})}
          />
        )}
      </ListSection>
      <Hint>Only needed where the device uses its own point names, units or state numbers.</Hint>
    </>
  );
}
