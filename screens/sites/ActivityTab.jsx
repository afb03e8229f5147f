import { RecentCommands } from '../commands/RecentCommands';
import { AlarmHistory } from './SiteAlarms';
import { SiteNotes } from './SiteNotes';

export function ActivityTab({ site }) {
  return (
    <>
      <SiteNotes site={site} />
      <AlarmHistory siteId={site.id} />
      <RecentCommands siteId={site.id} />
    </>
  );
}
