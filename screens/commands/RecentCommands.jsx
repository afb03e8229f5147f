import { useNavigation } from '@react-navigation/native';
import { ListSection } from '../../components/layout/ListSection';
import { EmptyRow } from '../../components/layout/PagedRows';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { QueryState } from '../../components/states/QueryState';
import { useCommandHistory } from '../../hooks/commands/useCommands';
import { CommandRow } from './CommandRow';

const ROW_COUNT = 3;

/** The latest commands of a site or, with assetId, of one of its assets. */
export function RecentCommands({ siteId, assetId }) {
  const navigation = useNavigation();
  const query = useCommandHistory({ siteId, assetId }, ROW_COUNT + 1);
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('CommandHistory', { siteId, assetId }),
  };

  return (
    <>
      <SectionTitle title="Command history" action={query.hasMore ? seeAllAction : null} />
      <QueryState query={query} skeletonHeights={[72]}>
        {(commands) => (
          <ListSection>
            {commands.length === 0 ? (
              <EmptyRow
                icon="history"
                title="No commands yet"
                subtitle="Each one is listed here with its outcome."
              />
            ) : null}
            {commands.slice(0, ROW_COUNT).map((command) => (
              <CommandRow key={command.id} command={command} hasAssetName={!assetId} />
            ))}
          </ListSection>
        )}
      </QueryState>
    </>
  );
}
