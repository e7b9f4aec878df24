import MockAdapter from "axios-mock-adapter";

import { client } from "~/network/client";

import {
  buildDeviceResponse,
  buildProximityResponse,
  buildStrikesResponse,
  buildTimeResponse,
} from "./fakeResponses";

function createDefaultRoutes(api) {
  function updateDevice(changes) {
    if (!api.device) return [404];
    api.device = { ...api.device, ...changes };
    return [200, buildDeviceResponse(api)];
  }

  return {
    "GET /time": () => [200, buildTimeResponse(api)],
    "GET /strikes": ({ params }) => [200, buildStrikesResponse(api, params)],
    "GET /proximity": ({ params }) => [
      200,
      buildProximityResponse(api, params),
    ],
    "GET /reverse": () => [200, api.streetContext],
    "GET /data-sources": () => [200, api.dataSources],
    "POST /analytics-events": () => [204],
    "POST /devices": ({ body }) => {
      api.device = body;
      return updateDevice({});
    },
    "GET /devices/:id": () => updateDevice({}),
    "PUT /devices/:id/places": ({ body }) => updateDevice(body),
    "DELETE /devices/:id": () => {
      api.device = null;
      return [204];
    },
  };
}

/**
 * Answers the app's requests from the fields of the returned object, which a
 * test can change at any time. An entry of `routes` takes a request ({params,
 * body, headers}) and returns, or resolves to, [status, body].
 */
export default function createFakeApi({ routes, ...overrides } = {}) {
  const api = {
    /** In ingest order. */
    strikes: [],
    isOffline: false,
    clockOffsetMs: 0,
    /** `feed` and `proximity` override fields of the computed responses. */
    feed: {},
    proximity: {},
    streetContext: { street: "Harney Road", locality: "Tampa" },
    dataSources: {
      feed: {
        attribution: "Storm Network",
        coverageBbox: [-180, -90, 180, 90],
      },
      radar: { isAvailable: true, attribution: "Rain Service" },
      gazetteer: { attributions: ["GeoNames"] },
    },
    device: null,
    pushStatus: "ready",
    requests: [],
    getRequests: (route) =>
      api.requests.filter((request) => request.route === route),
    ...overrides,
  };
  api.routes = { ...createDefaultRoutes(api), ...routes };

  new MockAdapter(client)
    .onAny()
    .reply(async ({ method, url, data, ...config }) => {
      const path = url.replace(/^\/devices\/[^/]+/, "/devices/:id");
      const route = `${method.toUpperCase()} ${path}`;
      const request = {
        ...config,
        route,
        body: data && JSON.parse(data),
        timeMs: Date.now(),
      };
      api.requests.push(request);
      if (api.isOffline) throw new Error("Network Error");
      return api.routes[route](request);
    });
  return api;
}
