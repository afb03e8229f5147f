import { AssetDetailScreen } from '../assets/AssetDetailScreen';
import { SiteDetailScreen } from './SiteDetailScreen';

export const ROUTES = [
  { name: 'SiteDetail', component: SiteDetailScreen, audience: 'member' },
  { name: 'AssetDetail', component: AssetDetailScreen, audience: 'member' },
];
