import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/states/QueryState';
import { DeletedState } from '../../components/states/StateViews';

/** Stands in for a screen whose record query is still loading, or has not found. */
export function MissingRecordScreen({ query, noun, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryState query={query}>{() => <DeletedState noun={noun} />}</QueryState>
    </Screen>
  );
}
