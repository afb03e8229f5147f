import { TextButton } from '../../components/controls/TextButton';
import { Column } from '../../components/layout/Stack';
import { useEnergyExports } from '../../hooks/energy/useEnergyExports';
import { useEnergySelection } from '../../hooks/energy/useEnergySelection';
import { useEnergyView } from '../../hooks/energy/useEnergyView';
import { useIsOffline } from '../../hooks/useConnection';
import { EnergyReport } from './EnergyReport';
import { PeriodControls } from './PeriodControls';

/** The content of Site detail's Energy tab. */
export function SiteEnergyView({ siteId }) {
  const isOffline = useIsOffline();
  const { period, setPeriod } = useEnergyView();
  const selection = useEnergySelection({ type: 'site', id: siteId }, period);
  const { byPeriod } = useEnergyExports(selection);

  return (
    <Column>
      <PeriodControls selection={selection} unitControlKind="secondary" onChange={setPeriod} />
      <EnergyReport selection={selection} />
      <TextButton
        icon="tray-arrow-up"
        label="Export figures"
        isBusy={byPeriod.isRunning}
        isDisabled={isOffline}
        onPress={byPeriod.run}
      />
    </Column>
  );
}
