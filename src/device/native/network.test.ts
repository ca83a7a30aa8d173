import { fetch } from "expo/fetch";

import { createNetworkService } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("axios", () => ({
  ...jest.requireActual("axios"),
  getAdapter: (name: string) => `${name} adapter`,
}));
jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const NetInfo = jest.requireMock("@react-native-community/netinfo");
const { httpAdapter, fetchStream, subscribeToConnectivity } =
  createNetworkService("https://api.example.com");
const [configuration] = NetInfo.configure.mock.lastCall;

function collectReports(
  states: [isConnected: boolean | null, isInternetReachable: boolean | null][],
) {
  const reports: boolean[] = [];
  subscribeToConnectivity((connected) => reports.push(connected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const [isConnected, isInternetReachable] of states)
    emitState({ isConnected, isInternetReachable });
  return reports;
}

test("reachability is probed at the API's health endpoint", () => {
  expect(configuration.reachabilityUrl).toBe("https://api.example.com/health");
});

test.each([
  [200, true],
  [503, false],
])("health status %i means reachable: %s", async (status, expected) => {
  expect(await configuration.reachabilityTest({ status })).toBe(expected);
});

test("subscribing does not configure again, which would drop earlier listeners", () => {
  subscribeToConnectivity(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test("an unknown state counts as connected", () => {
  expect(collectReports([[null, null]])).toEqual([true]);
});

test("a network without internet access counts as disconnected", () => {
  expect(collectReports([[true, false]])).toEqual([false]);
});

test("only changes are reported", () => {
  const reports = collectReports([
    [false, false],
    [true, null],
    [true, true],
    [false, false],
  ]);

  expect(reports).toEqual([false, true, false]);
});

test("requests use XMLHttpRequest, which can upload a file by URI", () => {
  expect(httpAdapter).toBe("xhr adapter");
});

test("a stream is requested with its headers and abort signal", async () => {
  const options = { headers: { Authorization: "Bearer a" }, signal: new AbortController().signal };

  await fetchStream("https://api.example.com/live/stream", options);

  expect(fetch).toHaveBeenCalledWith("https://api.example.com/live/stream", options);
});
