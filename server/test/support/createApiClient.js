import supertest from "supertest";
import { DEVICE_SECRET } from "./builders.js";

/** Calls the API at `getUrl()` with the test secret. The named calls expect success and return the body. */
export default function createApiClient(getUrl) {
  function sendRequest(method, path) {
    const agent = supertest(getUrl());
    return agent[method](path).auth(DEVICE_SECRET, { type: "bearer" });
  }

  async function readBody(request) {
    const { ok, status, body } = await request;
    if (!ok)
      throw new Error(`Expected success, received ${status}: ${body.detail}`);
    return body;
  }

  function getJson(path, query = {}) {
    return readBody(sendRequest("get", path).query(query));
  }

  function getDevice({ deviceId }) {
    return getJson(`/devices/${deviceId}`);
  }

  function replacePlaces({ deviceId }, places) {
    return readBody(
      sendRequest("put", `/devices/${deviceId}/places`).send({ places }),
    );
  }

  return {
    sendRequest,
    getJson,
    getDevice,
    replacePlaces,
    registerDevice: (device) =>
      readBody(sendRequest("post", "/devices").send(device)),
    getFirstPlace: async (device) => (await getDevice(device)).places[0],
    editFirstPlace: (device, changes) =>
      replacePlaces(device, [{ ...device.places[0], ...changes }]),
    getAlerts: async ({ deviceId }) =>
      (await getJson(`/devices/${deviceId}/alerts`)).alerts,
    sendTestAlert: ({ deviceId }) =>
      readBody(sendRequest("post", `/devices/${deviceId}/test-alert`)),
  };
}
