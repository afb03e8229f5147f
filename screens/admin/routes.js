import { AssetEditScreen } from './asset/AssetEditScreen';
import { PointMappingScreen } from './asset/PointMappingScreen';
import { GatewayScreen } from './gateway/GatewayScreen';
import { UnmatchedMessagesScreen } from './gateway/UnmatchedMessagesScreen';
import { SiteGroupsScreen } from './groups/SiteGroupsScreen';
import { SiteEditScreen } from './site/SiteEditScreen';

export const ROUTES = [
  { name: 'SiteGroups', component: SiteGroupsScreen, audience: 'member' },
  { name: 'SiteEdit', component: SiteEditScreen, audience: 'admin' },
  { name: 'AssetEdit', component: AssetEditScreen, audience: 'admin' },
  { name: 'PointMapping', component: PointMappingScreen, audience: 'admin' },
  { name: 'Gateway', component: GatewayScreen, audience: 'admin' },
  { name: 'UnmatchedMessages', component: UnmatchedMessagesScreen, audience: 'admin' },
];
