import { client, QUICK_RETRY } from "./client";

/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 * @typedef {import("./credentials").Credentials} Credentials
 */

function authorize({ secret }) {
  return { headers: { Authorization: `Bearer ${secret}` } };
}

/** @returns {Promise<Schemas["DeviceStatus"]>} */
export async function registerDevice(credentials, device) {
  const body = { ...device, deviceId: credentials.deviceId };
  const { data } = await client.post("/devices", body, authorize(credentials));
  return data;
}

/** @returns {Promise<Schemas["DeviceStatus"]>} */
export async function uploadPlaces(credentials, places) {
  const url = `/devices/${credentials.deviceId}/places`;
  const { data } = await client.put(url, { places }, authorize(credentials));
  return data;
}

/** @returns {Promise<Schemas["DeviceStatus"]>} */
export async function fetchDevice(credentials) {
  const url = `/devices/${credentials.deviceId}`;
  const { data } = await client.get(url, authorize(credentials));
  return data;
}

export async function deleteDevice(credentials) {
  const url = `/devices/${credentials.deviceId}`;
  await client.delete(url, authorize(credentials));
}

/** @returns {Promise<Schemas["AlertEvent"][]>} */
export async function fetchAlertLog(credentials) {
  const url = `/devices/${credentials.deviceId}/alerts`;
  const options = { ...authorize(credentials), ...QUICK_RETRY };
  const { data } = await client.get(url, options);
  return data.alerts;
}

/** @returns {Promise<Schemas["TestAlertResult"]["result"]>} */
export async function sendTestAlert(credentials) {
  const url = `/devices/${credentials.deviceId}/test-alert`;
  const { data } = await client.post(url, undefined, authorize(credentials));
  return data.result;
}
