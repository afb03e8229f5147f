import { GatewayKeysScreen } from './GatewayKeysScreen';
import { ImportExportScreen } from './ImportExportScreen';
import { ImportScreen } from './ImportScreen';

export const ROUTES = [
  { name: 'ImportExport', component: ImportExportScreen, audience: 'member' },
  { name: 'Import', component: ImportScreen, audience: 'admin' },
  { name: 'GatewayKeys', component: GatewayKeysScreen, audience: 'admin' },
];
