import { formatNumber, formatQuantity } from '../formatNumbers';

export const SOURCE_LABELS = {
  grid: 'Grid',
  generator: 'Generator',
  solar: 'Solar',
  battery: 'Battery',
};

/** Returns the name of the colour token that fills source's part of a chart. */
export function getSourceFill(source) {
  return `${source}Fill`;
}

/** A larger unit starts at 10, so that one site's month stays in the unit of its bills. */
const ENERGY_UNITS = [
  { unit: 'GWh', unitKwh: 1e6, minKwh: 1e7 },
  { unit: 'MWh', unitKwh: 1e3, minKwh: 1e4 },
  { unit: 'kWh', unitKwh: 1, minKwh: 0 },
];

export function getEnergyUnit(kwh) {
  return ENERGY_UNITS.find(({ minKwh }) => kwh >= minKwh) ?? ENERGY_UNITS.at(-1);
}

function formatFigure(value) {
  return formatNumber(value, value === 0 || value >= 99.95 ? 0 : 1);
}

/**
 * Returns the {value, unit} texts of kwh; the value is "—" when kwh is undefined. Figures that are
 * read together pass the same result of getEnergyUnit.
 */
export function formatEnergy(kwh, { unit, unitKwh } = getEnergyUnit(kwh)) {
  return { value: formatFigure(kwh / unitKwh), unit };
}

export function formatRunHours(hours) {
  return { value: formatFigure(hours), unit: 'h' };
}

export function formatFuel(litres) {
  return { value: formatFigure(litres), unit: 'L' };
}

/** Returns {direction: up, down or level, text: "1.8%"}, or null with nothing to compare with. */
export function describeChange(value, previousValue) {
  if (!previousValue) return null;
  const changePct = (value / previousValue - 1) * 100;
  if (Math.abs(changePct) < 0.05) return { direction: 'level', text: '0%' };
  return {
    direction: changePct > 0 ? 'up' : 'down',
    text: `${formatFigure(Math.abs(changePct))}%`,
  };
}

/** Returns totals, which are null for a gap, as a sentence for screen readers. */
export function describeTotals(totals) {
  if (!totals) return 'No data';
  const describeEnergy = (kwh) => formatQuantity(formatEnergy(kwh));
  return `Generated ${describeEnergy(totals.generatedKwh)}, consumed ${describeEnergy(totals.consumedKwh)}`;
}

export function hasFigures(report) {
  return report.buckets.some((bucket) => bucket.totals !== null);
}
