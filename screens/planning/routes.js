import { BatteryPlanningScreen } from './BatteryPlanningScreen';
import { FuelPlanningScreen } from './FuelPlanningScreen';

export const ROUTES = [
  { name: 'FuelPlanning', component: FuelPlanningScreen, audience: 'member' },
  { name: 'BatteryPlanning', component: BatteryPlanningScreen, audience: 'member' },
];
