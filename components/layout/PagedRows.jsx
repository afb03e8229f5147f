import { useIsOffline } from '../../hooks/useConnection';
import { TextButton } from '../controls/TextButton';
import { IconTile } from '../display/IconTile';
import { QueryState } from '../states/QueryState';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

const SKELETON_HEIGHTS = [72];

/** The row that says what belongs in an empty ListSection. */
export function EmptyRow({ icon, title, subtitle }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} color="textMuted" />}
      title={title}
      subtitle={subtitle}
    />
  );
}

/** A card of the documents of query, from usePagedQuery. empty holds EmptyRow's props. */
export function PagedRows({ query, renderRow, empty }) {
  const isOffline = useIsOffline();
  if (isOffline && !query.hasData) {
    return (
      <ListSection>
        <EmptyRow
          icon="wifi-off"
          title="Not saved on this phone"
          subtitle="This loads when you’re back online."
        />
      </ListSection>
    );
  }
  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(documents) => (
        <ListSection>
          {documents.length > 0 ? documents.map(renderRow) : <EmptyRow {...empty} />}
          {query.hasMore && !isOffline ? (
            <TextButton label="Show more" isBusy={query.isLoadingMore} onPress={query.loadMore} />
          ) : null}
        </ListSection>
      )}
    </QueryState>
  );
}
