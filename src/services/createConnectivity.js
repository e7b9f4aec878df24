import NetInfo from "@react-native-community/netinfo";

/** @returns {import("./contracts").Connectivity} */
export default function createConnectivity(apiUrl) {
  // By default, NetInfo on iOS probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, "")}/time`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    // `isInternetReachable` is null while it is unknown.
    onChange: (handler) =>
      NetInfo.addEventListener((state) =>
        handler(state.isInternetReachable !== false),
      ),
  };
}
