import { NoMatchState } from '../../components/states/StateViews';
import { formatNumber } from '../../helpers/formatNumbers';
import { ALL_GROUPS } from '../../helpers/groups';
import { formatAssetAge, getHealthBand, sortBatteries } from '../../helpers/planning/planRows';
import { joinDetails } from '../../helpers/text';
import { usePlanningReport } from '../../hooks/planning/usePlanningReport';
import { useToday } from '../../hooks/useClock';
import { useGroupName } from '../../hooks/useFleet';
import { useOrganisation } from '../../hooks/useSession';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';
import { BatterySummaryCard } from './BatterySummaryCard';
import { HEALTH_BAND_SYMBOLS } from './healthBands';
import { PlanList } from './PlanList';
import { PlanRow } from './PlanRow';
import { PlanScreen } from './PlanScreen';

const EMPTY_STATE = {
  ...ASSET_TYPE_SYMBOLS.battery,
  title: 'No batteries yet',
  message: 'Once a site has a battery, this lists its health, its age and the site’s backup time.',
};

function BatteryRow({ row }) {
  const today = useToday();
  const { label, color } = HEALTH_BAND_SYMBOLS[getHealthBand(row, useOrganisation())];
  return (
    <PlanRow
      row={row}
      percent={row.healthPct}
      color={color}
      note={joinDetails(label, formatAssetAge(row.installDate, today))}
      quantity={{ value: formatNumber(row.backupHours, 1), unit: 'h' }}
      caption="Backup"
    />
  );
}

export function BatteryPlanningScreen() {
  const plan = usePlanningReport('battery', sortBatteries);
  const groupName = useGroupName(plan.groupId);
  return (
    <PlanScreen title="Battery planning" plan={plan} emptyState={EMPTY_STATE}>
      <PlanList
        plan={plan}
        data={plan.rows}
        renderItem={({ item }) => <BatteryRow row={item} />}
        header={<BatterySummaryCard rows={plan.rows} />}
        ListEmptyComponent={
          <NoMatchState
            title="No batteries match"
            filterLabels={[groupName]}
            onClear={() => plan.setGroupId(ALL_GROUPS)}
          />
        }
      />
    </PlanScreen>
  );
}
