/**
 * AdService for a build with no ad network.
 * @type {import("./contracts").AdService}
 */
export default {
  isAvailable: false,
  showRewarded: async () => false,
  Banner: () => null,
};
