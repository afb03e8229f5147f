import { BatteryPlanningScreen } from '../planning/BatteryPlanningScreen';
import { FuelPlanningScreen } from '../planning/FuelPlanningScreen';
import { GatewayKeysScreen } from './GatewayKeysScreen';
import { ImportExportScreen } from './ImportExportScreen';
import { ImportScreen } from './ImportScreen';

export const ROUTES = [
  { name: 'ImportExport', component: ImportExportScreen, audience: 'member' },
  { name: 'Import', component: ImportScreen, audience: 'admin' },
  { name: 'GatewayKeys', component: GatewayKeysScreen, audience: 'admin' },
  { name: 'FuelPlanning', component: FuelPlanningScreen, audience: 'member' },
  { name: 'BatteryPlanning', component: BatteryPlanningScreen, audience: 'member' },
];
