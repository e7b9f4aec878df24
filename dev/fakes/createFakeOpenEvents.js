/** Returns `onOpen` for a fake whose store holds an unhandled tap in `pendingTap`. */
export default function createFakeOpenEvents(store) {
  return (handler) =>
    store.subscribe(
      (state) => state.pendingTap,
      (tap) => {
        if (!tap) return;
        store.setState({ pendingTap: null });
        handler(tap);
      },
      { fireImmediately: true },
    );
}
