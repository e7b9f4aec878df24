export default {
  test: {
    // Generous, because some tests start processes on a machine that may be busy.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
};
