import { getRandomBytes, randomUUID } from "expo-crypto";

/**
 * @typedef {{deviceId: string, secret: string}} Credentials
 * @typedef {import("~/services/contracts").SecretStore} SecretStore
 */

const CREDENTIALS_KEY = "nearbolt.credentials";
const SECRET_BYTE_COUNT = 32;

function generateSecret() {
  return Array.from(getRandomBytes(SECRET_BYTE_COUNT), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
}

/**
 * @param {SecretStore} secrets
 * @returns {Promise<Credentials | null>} Null before the first registration.
 */
export async function readCredentials(secrets) {
  return JSON.parse(await secrets.getItem(CREDENTIALS_KEY));
}

/** Stores and returns a new device id and secret, replacing any others. */
export async function createCredentials(secrets) {
  const credentials = { deviceId: randomUUID(), secret: generateSecret() };
  await secrets.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  return credentials;
}

export function deleteCredentials(secrets) {
  return secrets.deleteItem(CREDENTIALS_KEY);
}
