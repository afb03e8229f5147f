import { getPeriodRange } from '../../helpers/energy/periods';
import { getScopeName } from '../../helpers/energy/scopes';
import { useFleetStore } from '../../stores/fleetStore';
import { useFiguresDate } from './useEnergyReport';

/** Returns what a report is about: {scope, scopeName, unit, range}. */
export function useEnergySelection(scope, period) {
  return {
    scope,
    scopeName: useFleetStore((fleet) => getScopeName(scope, fleet)),
    unit: period.unit,
    range: getPeriodRange(period, useFiguresDate()),
  };
}
