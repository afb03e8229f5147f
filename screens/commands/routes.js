import { CommandHistoryScreen } from './CommandHistoryScreen';
import { CommandTrackingScreen } from './CommandTrackingScreen';
import { RemoteCommandScreen } from './RemoteCommandScreen';

export const ROUTES = [
  { name: 'RemoteCommand', component: RemoteCommandScreen, audience: 'member' },
  { name: 'CommandTracking', component: CommandTrackingScreen, audience: 'member' },
  { name: 'CommandHistory', component: CommandHistoryScreen, audience: 'member' },
];
