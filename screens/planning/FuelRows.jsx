import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { Quantity } from '../../components/display/Metric';
import { ListRow } from '../../components/layout/ListRow';
import { formatCount, formatNumber } from '../../helpers/formatNumbers';
import {
  countUrgentGenerators,
  DUE_SOON_DAY_COUNT,
  formatDayCount,
  isFuelLow,
  isRefuellingDue,
  URGENT_DAY_COUNT,
} from '../../helpers/planning/planRows';
import { joinDetails } from '../../helpers/text';
import { useOrganisation } from '../../hooks/useSession';
import { PlanRow } from './PlanRow';

function getUrgencyColor(row, organisation) {
  if (isRefuellingDue(row, URGENT_DAY_COUNT, organisation)) return 'critical';
  return isRefuellingDue(row, DUE_SOON_DAY_COUNT, organisation) ? 'major' : undefined;
}

function explainMissingEstimate({ fuelPct, litresLeft, daysUntilRefuelling }) {
  if (fuelPct === null) return 'No fuel reading';
  if (litresLeft === null) return 'No tank size';
  return daysUntilRefuelling === null ? 'No recent use' : null;
}

function describeFill({ litresToFill }) {
  if (litresToFill === null) return null;
  return Math.round(litresToFill) === 0 ? 'Full' : `Fill ${formatNumber(litresToFill)}\u00A0L`;
}

export function GeneratorRow({ row }) {
  const organisation = useOrganisation();
  const urgencyColor = getUrgencyColor(row, organisation);
  return (
    <PlanRow
      row={row}
      percent={row.fuelPct}
      color={urgencyColor ?? 'generator'}
      note={joinDetails(
        isFuelLow(row, organisation) && ALARM_TYPES.low_fuel.label,
        explainMissingEstimate(row),
      )}
      quantity={{ ...formatDayCount(row.daysUntilRefuelling), color: urgencyColor }}
      caption={describeFill(row)}
    />
  );
}

export function FuelGroupRow({ summary, onPress }) {
  const organisation = useOrganisation();
  const urgentCount = countUrgentGenerators(summary.rows, organisation);
  return (
    <ListRow
      hasChevron
      title={summary.groupName}
      subtitle={joinDetails(
        formatCount(summary.rows.length, 'generator'),
        urgentCount > 0 && `${formatNumber(urgentCount)} urgent`,
      )}
      trailing={<Quantity value={formatNumber(summary.litresToFill)} unit="L" />}
      onPress={onPress}
    />
  );
}
