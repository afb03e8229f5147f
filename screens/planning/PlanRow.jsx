import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/display/AppText';
import { Quantity } from '../../components/display/Metric';
import { Ring } from '../../components/display/Ring';
import { ListRow } from '../../components/layout/ListRow';
import { Column } from '../../components/layout/Stack';
import { formatNumber, formatQuantity } from '../../helpers/formatNumbers';
import { formatAge } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useDataClock } from '../../hooks/useClock';

/** The figures scale less than the names, which would otherwise have no width left. */
const MAX_FIGURE_SCALE = 1.3;

/** A row of a plan: a gauge of percent, the asset and its site, and a quantity above its caption. */
export function PlanRow({ row, percent, color, note, quantity, caption }) {
  const navigation = useNavigation();
  const { nowMs } = useDataClock(MINUTE_MS);
  const isMuted = row.isStale || percent === null;
  const notes = joinDetails(note, row.isStale && `Read ${formatAge(row.measuredAt, nowMs)}`);

  return (
    <ListRow
      leading={
        <Ring
          size={46}
          thickness={4}
          segments={[{ percent: percent ?? 0, color: isMuted ? 'offline' : color }]}
        >
          <AppText
            variant="small"
            color={isMuted ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={1.1}
          >
            {formatQuantity({ value: formatNumber(percent), unit: '%' })}
          </AppText>
        </Ring>
      }
      title={row.site.name}
      subtitle={[joinDetails(row.site.code, row.name), notes].filter(Boolean).join('\n')}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Quantity {...quantity} maxFontSizeMultiplier={MAX_FIGURE_SCALE} />
          {caption ? (
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
              {caption}
            </AppText>
          ) : null}
        </Column>
      }
      onPress={() =>
        navigation.navigate('AssetDetail', { siteId: row.siteId, assetId: row.assetId })
      }
    />
  );
}
