/** The permission methods of a fake whose store has `permission` and `promptAnswer`. */
export default function createFakePermission(store) {
  async function getPermission() {
    const { permission, isPrecise } = store.getState();
    return { status: permission, isPrecise };
  }

  function requestPermission() {
    const { permission, promptAnswer } = store.getState();
    if (permission === "undetermined")
      store.setState({ permission: promptAnswer });
    return getPermission();
  }

  return { getPermission, requestPermission };
}
