import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/states/QueryState';
import { DeletedState } from '../../components/states/StateViews';

/** Shows the state of query until it has data, then that the screen's record does not exist. */
export function MissingRecordScreen({ query, noun, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryState query={query}>{() => <DeletedState noun={noun} />}</QueryState>
    </Screen>
  );
}
