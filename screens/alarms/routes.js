import { AlarmsScreen } from './AlarmsScreen';

export const ROUTES = [{ name: 'Alarms', component: AlarmsScreen, audience: 'member' }];
