import NetInfo from "@react-native-community/netinfo";

import createConnectivity from "./createConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

it.each(["https://api.test", "https://api.test/"])(
  "probes the /time route of %s",
  (apiUrl) => {
    createConnectivity(apiUrl);

    expect(NetInfo.configure.mock.lastCall).toMatchObject([
      { reachabilityUrl: "https://api.test/time", reachabilityMethod: "GET" },
    ]);
  },
);

it.each([
  [200, true],
  [503, false],
])("reads probe status %i as reachable %s", async (status, expected) => {
  createConnectivity("https://api.test");
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status })).toBe(expected);
});

it.each([
  [true, [[true]]],
  [false, [[false]]],
  [null, []],
])("reports reachability %s as %j", (isInternetReachable, expectedCalls) => {
  const handler = jest.fn();
  createConnectivity("https://api.test").onChange(handler);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isInternetReachable });

  expect(handler.mock.calls).toEqual(expectedCalls);
});
