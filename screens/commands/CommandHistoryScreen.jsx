import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { joinDetails } from '../../helpers/text';
import { useCommandHistory } from '../../hooks/commands/useCommands';
import { useSite } from '../../hooks/useFleet';
import { useSiteAssets } from '../../hooks/useSiteData';
import { CommandRow } from './CommandRow';

/** The commands of an asset, a site or, without params, the organisation. */
export function CommandHistoryScreen({ route }) {
  const { siteId, assetId } = route.params ?? {};
  const query = useCommandHistory({ siteId, assetId });
  const site = useSite(siteId);
  const asset = useSiteAssets(siteId).data?.find(({ id }) => id === assetId);
  const renderRow = ({ item }) => (
    <CommandRow command={item} hasSiteName={!siteId} hasAssetName={!assetId} />
  );

  return (
    <Screen
      title="Command history"
      subtitle={siteId ? joinDetails(asset?.name, site?.name) : 'All sites'}
      isScrollable={false}
    >
      <QueryState query={query}>
        {(commands) =>
          commands.length > 0 ? (
            <VirtualList isCard data={commands} renderItem={renderRow} pagedQuery={query} />
          ) : (
            <EmptyState
              icon="history"
              title="No commands yet"
              message="Every command sent from an asset’s screen is listed here, with who sent it and how it ended."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
