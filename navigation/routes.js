import { ROUTES as adminRoutes } from '../screens/admin/routes';
import { ROUTES as alarmRoutes } from '../screens/alarms/routes';
import { ConnectingScreen } from '../screens/app/ConnectingScreen';
import { ROUTES as authRoutes } from '../screens/auth/routes';
import { ROUTES as commandRoutes } from '../screens/commands/routes';
import { ROUTES as planningRoutes } from '../screens/planning/routes';
import { ROUTES as settingsRoutes } from '../screens/settings/routes';
import { ROUTES as siteRoutes } from '../screens/sites/routes';
import { ROUTES as transferRoutes } from '../screens/transfer/routes';
import { TabNavigator } from './TabNavigator';

export const ROUTES = [
  { name: 'Connecting', component: ConnectingScreen, audience: 'loading' },
  { name: 'Tabs', component: TabNavigator, audience: 'member' },
  ...authRoutes,
  ...siteRoutes,
  ...adminRoutes,
  ...alarmRoutes,
  ...commandRoutes,
  ...settingsRoutes,
  ...transferRoutes,
  ...planningRoutes,
];
