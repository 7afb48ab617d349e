// What a process holds in memory, and loses when it ends.
const stores = new Set();

/** zustand's own `createStore`, keeping a list of what it makes. */
export const listing = createStore => initializer => {
  const store = createStore(initializer);
  stores.add(store);
  return store;
};

export function forgetStores() {
  stores.forEach(store => store.setState(store.getInitialState(), true));
}
