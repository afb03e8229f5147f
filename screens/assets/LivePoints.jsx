import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { upperFirst } from 'es-toolkit';
import { Quantity } from '../../components/display/Metric';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { listAssetPoints } from '../../helpers/assets/assetOverview';
import { formatAge } from '../../helpers/formatTimes';
import { useDataClock } from '../../hooks/useClock';

export function LivePoints({ asset, plant }) {
  const { nowMs } = useDataClock(SECOND_MS);
  return (
    <>
      <SectionTitle title="Live points" />
      <ListSection>
        {listAssetPoints(asset, plant).map(({ point, label, value, unit, reading, isStale }) => (
          <ListRow
            key={point}
            title={label}
            subtitle={reading ? upperFirst(formatAge(reading.ts, nowMs)) : 'Not reported'}
            trailing={<Quantity value={value} unit={unit} color={isStale ? 'textMuted' : 'text'} />}
          />
        ))}
      </ListSection>
    </>
  );
}
