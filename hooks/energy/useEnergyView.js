import { useEnergyViewStore } from '../../stores/energyViewStore';

const ACTIONS = {
  setScope: (scope) => useEnergyViewStore.setState({ scope }),
  setPeriod: (period) => useEnergyViewStore.setState({ period }),
  setRankedField: (rankedField) => useEnergyViewStore.setState({ rankedField }),
};

/** Returns the Energy tab's {scope, period, rankedField} and their setters. */
export function useEnergyView() {
  return { ...useEnergyViewStore(), ...ACTIONS };
}
