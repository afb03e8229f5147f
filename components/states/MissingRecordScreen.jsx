import { Screen } from '../layout/Screen';
import { QueryState } from './QueryState';
import { DeletedState } from './StateViews';

/** Shows the state of query until it has data, then that the screen's record does not exist. */
export function MissingRecordScreen({ query, noun, skeletonHeights, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryState query={query} skeletonHeights={skeletonHeights}>
        {() => <DeletedState noun={noun} />}
      </QueryState>
    </Screen>
  );
}
