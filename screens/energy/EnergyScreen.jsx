import { useState } from 'react';
import { RoundButton } from '../../components/controls/RoundButton';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/StateViews';
import { ALL_SITES_SCOPE } from '../../helpers/energy/scopes';
import { useEnergySelection } from '../../hooks/energy/useEnergySelection';
import { useEnergyView } from '../../hooks/energy/useEnergyView';
import { useIsOffline } from '../../hooks/useConnection';
import { EnergyReport } from './EnergyReport';
import { ExportSheet } from './ExportSheet';
import { PeriodControls } from './PeriodControls';
import { ScopeChip } from './ScopeChip';

function PlanningLinks({ navigation }) {
  return (
    <ListSection>
      <ListRow
        leading={<IconTile icon="gas-station-outline" color="generator" />}
        title="Fuel planning"
        subtitle="Generators by days until refuelling"
        aria-label="Fuel planning"
        onPress={() => navigation.navigate('FuelPlanning')}
      />
      <ListRow
        leading={<IconTile icon="battery-heart-variant" color="battery" />}
        title="Battery planning"
        subtitle="Batteries by health and backup time"
        aria-label="Battery planning"
        onPress={() => navigation.navigate('BatteryPlanning')}
      />
    </ListSection>
  );
}

export function EnergyScreen({ navigation }) {
  const isOffline = useIsOffline();
  const { scope, period, setScope, setPeriod } = useEnergyView();
  const selection = useEnergySelection(scope, period);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const isScopeDeleted = selection.scopeName === null;

  const actions = (
    <>
      <ScopeChip selection={selection} onChange={setScope} />
      <RoundButton
        icon="tray-arrow-up"
        label="Export figures"
        isDisabled={isOffline}
        onPress={() => setIsExportOpen(true)}
      />
    </>
  );

  if (isScopeDeleted) {
    return (
      <Screen kind="tab" title="Energy">
        <EmptyState
          icon="delete-outline"
          color="textMuted"
          title={`This ${scope.type} no longer exists`}
          message="Its history still counts towards all sites."
          action={{
            kind: 'secondary',
            label: 'Show all sites',
            onPress: () => setScope(ALL_SITES_SCOPE),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen kind="tab" title="Energy" actions={actions}>
      <PeriodControls selection={selection} onChange={setPeriod} />
      <EnergyReport selection={selection}>
        <PlanningLinks navigation={navigation} />
      </EnergyReport>
      {isExportOpen ? (
        <ExportSheet selection={selection} onClose={() => setIsExportOpen(false)} />
      ) : null}
    </Screen>
  );
}
