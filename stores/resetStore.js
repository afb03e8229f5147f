export function resetStore(store) {
  store.setState(store.getInitialState(), true);
}
