import { TODAY_PERIOD } from '../helpers/energy/periods';
import { ALL_SITES_SCOPE } from '../helpers/energy/scopes';
import { createMemberStore } from './memberStores';

/** The Energy tab's choices. Site detail shares the period, so a ranked site opens on it. */
export const useEnergyViewStore = createMemberStore(() => ({
  scope: ALL_SITES_SCOPE,
  period: TODAY_PERIOD,
  rankedField: 'fuelLitres',
}));
