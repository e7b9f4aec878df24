import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerTaskAsync } from "expo-background-task";
import * as Linking from "expo-linking";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { createCredentials } from "~/network/credentials";
import { createWidgetService } from "~/widgets";
import * as androidWidgets from "~/widgets/android";
import * as iosWidgets from "~/widgets/ios";
import { buildFeed, buildStrike, getIsoTime } from "~test/builders";
import createFakeApi from "~test/createFakeApi";

import { buildModel, MARINA, STORM } from "./widgetStates";
import secrets from "../../../../dev/fakes/secrets";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-linking", () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(),
}));
jest.mock("~/widgets/ios", () => ({ drawWidgets: jest.fn() }));
jest.mock("~/widgets/android", () => ({ drawWidgets: jest.fn() }));

const { drawWidgets } = Platform.select({
  ios: iosWidgets,
  android: androidWidgets,
});
const getDrawnModel = () => drawWidgets.mock.lastCall[0];
const createService = () =>
  createWidgetService({ apiUrl: "http://api.test", secrets });
const runBackgroundTask = () => defineTask.mock.lastCall[1]();

/** Stores `model`, then starts a new service, as a background launch does. */
async function restartWithModel(model, serverPlace = MARINA) {
  const api = createFakeApi({
    device: { places: [serverPlace] },
    strikes: [buildStrike({ origin: MARINA, distanceKm: 4 })],
  });
  await createCredentials(secrets);
  await createService().update(model);
  drawWidgets.mockClear();
  return { api, service: createService() };
}

describe("the background task", () => {
  it("is registered to run every 15 minutes", () => {
    createService();

    const [taskName] = defineTask.mock.lastCall;
    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it("draws the server's closest strike", async () => {
    await restartWithModel(buildModel());

    await runBackgroundTask();

    expect(getDrawnModel().proximity.closestStrike.distanceKm).toBeCloseTo(4);
  });

  it("sends no position", async () => {
    const { api } = await restartWithModel(buildModel());

    await runBackgroundTask();

    expect(
      api.requests.map(({ route, params, body }) => ({ route, params, body })),
    ).toEqual([{ route: "GET /devices/:id" }]);
  });

  it("sends no request for a free user", async () => {
    const { api } = await restartWithModel({ hasWidgets: false });

    await runBackgroundTask();

    expect(api.requests).toEqual([]);
  });

  it("redraws the stored model while offline", async () => {
    const { api } = await restartWithModel(buildModel());
    api.isOffline = true;

    await runBackgroundTask();

    expect(getDrawnModel()).toEqual(buildModel());
  });

  it("ignores the server's answer for an outdated circle", async () => {
    await restartWithModel(buildModel(), { ...MARINA, radiusValue: 3 });

    await runBackgroundTask();

    expect(getDrawnModel()).toEqual(buildModel());
  });

  it("does not restore data that was cleared during its request", async () => {
    const { service } = await restartWithModel(buildModel());

    await Promise.all([runBackgroundTask(), service.update(null)]);

    expect(getDrawnModel()).toBeNull();
  });
});

describe("update with older data than the stored model", () => {
  const outdatedQuiet = { feed: buildFeed({ coveredUntil: getIsoTime(-15) }) };

  it("keeps the stored strike for the same circle", async () => {
    const { service } = await restartWithModel(buildModel(STORM));

    await service.update(buildModel(outdatedQuiet));

    expect(getDrawnModel()).toEqual(buildModel(STORM));
  });

  it("drops the stored strike for another circle", async () => {
    const { service } = await restartWithModel(buildModel(STORM));
    const model = buildModel(outdatedQuiet, { place: { ...MARINA, lat: 30 } });

    await service.update(model);

    expect(getDrawnModel()).toEqual(model);
  });
});

it("leaves nothing stored after update(null)", async () => {
  const service = createService();
  await service.update(buildModel());

  await service.update(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe("onOpen", () => {
  it("reports the tap that launched the app", async () => {
    Linking.getInitialURL.mockResolvedValueOnce("nearbolt://map?placeId=p1");

    const target = await new Promise(createService().onOpen);

    expect(target).toEqual({ placeId: "p1" });
  });

  it.each([
    { url: "nearbolt://map?placeId=p1", expectedTargets: [{ placeId: "p1" }] },
    { url: "nearbolt://map", expectedTargets: [{}] },
    { url: "nearbolt://other", expectedTargets: [] },
  ])("reports $expectedTargets for $url", ({ url, expectedTargets }) => {
    const targets = [];
    createService().onOpen((target) => targets.push(target));
    const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

    handleUrlEvent({ url });

    expect(targets).toEqual(expectedTargets);
  });
});
