import { useMemo, useState } from 'react';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { AppText } from '../../components/display/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { getValueAxis } from '../../helpers/charts/valueAxis';
import { listBars } from '../../helpers/energy/bars';
import { getPeakKwh, listAxisLabels } from '../../helpers/energy/chartLayout';
import { describeTotals, formatEnergy, getEnergyUnit } from '../../helpers/energy/figures';
import { formatNumber, formatQuantity } from '../../helpers/formatNumbers';
import { useToday } from '../../hooks/useClock';
import { useOrganisation } from '../../hooks/useSession';
import { ChartLegend } from './ChartLegend';
import { EnergyPlot } from './EnergyPlot';

const PLOT_HEIGHT = 136;

function getLegendNote(bar) {
  if (!bar) return 'Touch a bar to read it';
  if (!bar.totals) return 'No data';
  return `${formatQuantity(formatEnergy(bar.totals.generatedKwh))} generated`;
}

/** The chart of report, and a legend that reads the selected bar or else the whole period. */
export function EnergyChart({ report, previousName }) {
  const { timeZone } = useOrganisation();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const bars = useMemo(() => listBars(report, { timeZone, today }), [report, timeZone, today]);
  const peakKwh = getPeakKwh(bars);
  const { unit, unitKwh } = getEnergyUnit(report.totals.generatedKwh);
  const { decimalCount } = getValueAxis(0, peakKwh / unitKwh);
  const selectedBar = bars[selectedIndex];
  const { totals, previousTotals } = selectedBar ?? report;
  const hasPreviousFigures = bars.some((bar) => bar.previousTotals !== null);

  return (
    <>
      <Column gap="xxs">
        <Row justify="space-between" gap="xs" isWrapping>
          <AppText aria-hidden variant="small" color="textMuted">
            {unit}
          </AppText>
          <AppText variant="small" color="textMuted">
            Generated includes battery discharge
          </AppText>
        </Row>
        <ChartFrame
          axis={getValueAxis(0, peakKwh)}
          formatTick={(kwh) => formatNumber(kwh / unitKwh, decimalCount)}
          xLabels={listAxisLabels(bars)}
          height={PLOT_HEIGHT}
          itemCount={bars.length}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          summary={`Energy chart. ${describeTotals(report.totals)}`}
          selectionText={selectedBar && `${selectedBar.label}. ${describeTotals(totals)}`}
        >
          {(plot) => <EnergyPlot bars={bars} plot={plot} selectedIndex={selectedIndex} />}
        </ChartFrame>
      </Column>
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="captionStrong" color={selectedBar ? 'accentText' : 'text'}>
          {selectedBar?.label ?? (report.isPartialComparison ? 'So far' : 'In total')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {getLegendNote(selectedBar)}
        </AppText>
      </Row>
      <ChartLegend
        totals={totals}
        previousTotals={hasPreviousFigures ? previousTotals : null}
        previousName={previousName}
      />
    </>
  );
}
