import { fileURLToPath } from "node:url";
import { cleanEnv, EnvMissingError, makeValidator, str } from "envalid";
import { parseBbox } from "./geo/bbox.js";

const APNS_VARIABLES = [
  "APNS_KEY_FILE",
  "APNS_KEY_ID",
  "APNS_TEAM_ID",
  "APNS_TOPIC",
];
const HTTP_PROTOCOLS = ["http:", "https:"];

export class ConfigError extends Error {
  name = "ConfigError";
}

function getDataPath(fileName) {
  return fileURLToPath(new URL(`../data/${fileName}`, import.meta.url));
}

function createNumberSpec({ min, max, ...spec }) {
  return makeValidator((text) => {
    const value = Number(text);
    if (value >= min && value <= max) return value;
    throw new Error(
      `must be a number from ${min} to ${max}, received "${text}"`,
    );
  })(spec);
}

// The URL errors omit the value, because a URL can contain a key.
function parseHttpUrl(text) {
  if (HTTP_PROTOCOLS.includes(URL.parse(text)?.protocol)) return text;
  throw new Error("must be an http or https URL");
}

function parseFeedUrl(text) {
  const url = URL.parse(text);
  const isStream = url?.protocol === "tcp:" && url.port !== "";
  const isTemplate =
    HTTP_PROTOCOLS.includes(url?.protocol) &&
    ["{start}", "{end}"].every((placeholder) => text.includes(placeholder));
  if (isStream || isTemplate) return text;
  throw new Error(
    "must be tcp://host:port, or an http or https URL that contains {start} and {end}",
  );
}

function parseRadarUrl(text) {
  const isXyz = ["{z}", "{x}", "{y}"].every((placeholder) =>
    text.includes(placeholder),
  );
  if (isXyz || text.includes("{bbox}")) return parseHttpUrl(text);
  throw new Error("must contain {z}, {x} and {y}, or {bbox}");
}

const OPTIONAL = { default: null };

const VARIABLE_SPECS = {
  HOST: str({ default: "0.0.0.0" }),
  PORT: createNumberSpec({ min: 0, max: 65535, default: 4000 }),
  METRICS_HOST: str({ default: "127.0.0.1" }),
  METRICS_PORT: createNumberSpec({ min: 0, max: 65535, ...OPTIONAL }),
  LOG_LEVEL: str({
    choices: ["debug", "info", "warn", "error", "silent"],
    default: "info",
  }),
  DATABASE_PATH: str({ default: getDataPath("nearbolt.sqlite") }),
  GAZETTEER_PATH: str({ default: getDataPath("gazetteer.sqlite") }),
  FEED_FORMAT: str({ choices: ["ualf", "wfs", "json"] }),
  FEED_URL: makeValidator(parseFeedUrl)(),
  FEED_COVERAGE_BBOX: makeValidator(parseBbox)(),
  FEED_POLL_INTERVAL_S: createNumberSpec({ min: 0.01, max: 100, default: 10 }),
  FEED_LATENCY_S: createNumberSpec({ min: 0, max: 600, default: 60 }),
  FEED_IDLE_TIMEOUT_S: createNumberSpec({
    min: 0.01,
    max: 86400,
    default: 120,
  }),
  FEED_AUTHORIZATION: str(OPTIONAL),
  FEED_ATTRIBUTION: str(OPTIONAL),
  RADAR_URL: makeValidator(parseRadarUrl)(OPTIONAL),
  RADAR_ATTRIBUTION: str(OPTIONAL),
  APNS_KEY_FILE: str(OPTIONAL),
  APNS_KEY_ID: str(OPTIONAL),
  APNS_TEAM_ID: str(OPTIONAL),
  APNS_TOPIC: str(OPTIONAL),
  APNS_URL: makeValidator(parseHttpUrl)({
    default: "https://api.push.apple.com",
  }),
  FCM_SERVICE_ACCOUNT_FILE: str(OPTIONAL),
  FCM_URL: makeValidator(parseHttpUrl)({
    default: "https://fcm.googleapis.com",
  }),
  RATE_LIMIT_PER_MIN: createNumberSpec({ min: 1, max: 1e9, default: 6000 }),
  REGISTRATION_LIMIT_PER_HOUR: createNumberSpec({
    min: 1,
    max: 1e9,
    default: 600,
  }),
  TRUST_PROXY: createNumberSpec({ min: 0, max: 10, default: 0 }),
};

function reportErrors({ errors }) {
  const messages = Object.entries(errors).map(([name, error]) =>
    error instanceof EnvMissingError
      ? `${name} is required`
      : `${name}: ${error.message}`,
  );
  if (messages.length > 0) throw new ConfigError(messages.join("\n"));
}

function getFeedConfig(variables) {
  if (
    variables.FEED_URL.startsWith("tcp:") &&
    variables.FEED_FORMAT !== "ualf"
  ) {
    throw new ConfigError(
      `FEED_FORMAT must be "ualf" for a tcp FEED_URL, received "${variables.FEED_FORMAT}"`,
    );
  }
  return {
    format: variables.FEED_FORMAT,
    url: variables.FEED_URL,
    coverageBbox: variables.FEED_COVERAGE_BBOX,
    pollIntervalMs: Math.round(variables.FEED_POLL_INTERVAL_S * 1000),
    latencyMs: Math.round(variables.FEED_LATENCY_S * 1000),
    idleTimeoutMs: Math.round(variables.FEED_IDLE_TIMEOUT_S * 1000),
    authorization: variables.FEED_AUTHORIZATION,
    attribution: variables.FEED_ATTRIBUTION,
  };
}

function getApnsConfig(variables) {
  const missingNames = APNS_VARIABLES.filter(
    (name) => variables[name] === null,
  );
  if (missingNames.length === APNS_VARIABLES.length) return null;
  if (missingNames.length > 0) {
    throw new ConfigError(
      `APNs delivery also requires ${missingNames.join(", ")}`,
    );
  }
  return {
    keyFile: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    topic: variables.APNS_TOPIC,
    url: variables.APNS_URL,
  };
}

function getFcmConfig({ FCM_SERVICE_ACCOUNT_FILE, FCM_URL }) {
  if (FCM_SERVICE_ACCOUNT_FILE === null) return null;
  return { serviceAccountFile: FCM_SERVICE_ACCOUNT_FILE, url: FCM_URL };
}

/** Validates `env`, in which an empty variable counts as unset. Throws a ConfigError that names each invalid variable. */
export default function loadConfig(env) {
  const definedEnv = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value !== ""),
  );
  const variables = cleanEnv(definedEnv, VARIABLE_SPECS, {
    reporter: reportErrors,
  });
  return {
    host: variables.HOST,
    port: variables.PORT,
    metrics: { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
    logLevel: variables.LOG_LEVEL,
    databasePath: variables.DATABASE_PATH,
    gazetteerPath: variables.GAZETTEER_PATH,
    feed: getFeedConfig(variables),
    radar: {
      url: variables.RADAR_URL,
      attribution: variables.RADAR_ATTRIBUTION,
    },
    apns: getApnsConfig(variables),
    fcm: getFcmConfig(variables),
    rateLimitPerMin: variables.RATE_LIMIT_PER_MIN,
    registrationLimitPerHour: variables.REGISTRATION_LIMIT_PER_HOUR,
    trustProxy: variables.TRUST_PROXY,
  };
}
