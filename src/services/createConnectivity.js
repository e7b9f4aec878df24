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
    onChange: (handler) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // Null precedes the probe of a new connection. Reporting it as online
        // would hide the change at the moment when requests start to succeed.
        if (isInternetReachable !== null) handler(isInternetReachable);
      }),
  };
}
