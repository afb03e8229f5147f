import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Sheet } from '../../components/sheets/Sheet';
import { formatPeriodTitle } from '../../helpers/energy/periods';
import { joinDetails } from '../../helpers/text';
import { useEnergyExports } from '../../hooks/energy/useEnergyExports';
import { useToday } from '../../hooks/useClock';
import { SITE_ICON } from '../../theme/symbols';

export function ExportSheet({ selection, onClose }) {
  const { scopeName, unit, range } = selection;
  const { byPeriod, bySite } = useEnergyExports(selection, { onShared: onClose });
  const subtitle = joinDetails(scopeName, formatPeriodTitle(unit, range, useToday()));

  return (
    <Sheet title="Export figures" subtitle={subtitle} onClose={onClose}>
      <AppText color="textMuted">
        A CSV file with energy by source, consumption, run hours and fuel used.
      </AppText>
      <Button
        kind="secondary"
        icon="calendar-blank-outline"
        label={range.startDate === range.endDate ? 'One row per hour' : 'One row per day'}
        isBusy={byPeriod.isRunning}
        onPress={byPeriod.run}
      />
      <Button
        kind="secondary"
        icon={SITE_ICON}
        label="One row per site"
        isBusy={bySite.isRunning}
        onPress={bySite.run}
      />
    </Sheet>
  );
}
