import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressButton } from "~test/appDriver";
import { TAMPA } from "~test/builders";
import {
  delayNextRequest,
  getRegisteredPlace,
  launchPlaces,
  searchAddress,
  typeName,
} from "~test/placesDriver";

const SARASOTA = {
  kind: "locality",
  name: "Sarasota",
  region: "Florida",
  lat: 27.34,
  lon: -82.53,
};

async function openNewPlace(results = [SARASOTA]) {
  const routes = { "GET /geocode": () => [200, { results }] };
  const api = await launchPlaces({ api: { routes } });
  await pressButton("Add a place");
  return api;
}

it("saves a search result under its name", async () => {
  const api = await openNewPlace();

  await searchAddress("sara");
  await pressButton("Sarasota, Florida");
  await pressButton("Save place");

  expect(getRegisteredPlace(api, "Sarasota")).toMatchObject({
    lat: 27.34,
    lon: -82.53,
  });
});

it("keeps a typed name when a result is selected", async () => {
  await openNewPlace();
  await typeName("Home");

  await searchAddress("sara");
  await pressButton("Sarasota, Florida");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Home");
});

it("sends one request, biased to My Location, once typing pauses", async () => {
  const api = await openNewPlace();

  fireEvent.changeText(screen.getByRole("searchbox"), "sa");
  await searchAddress(" sara ");

  expect(api.getRequests("GET /geocode")).toMatchObject([
    { params: { q: "sara", ...TAMPA } },
  ]);
});

it("shows that it is searching", async () => {
  const api = await openNewPlace();
  delayNextRequest(api, "GET /geocode", { seconds: 2 });

  await searchAddress("sara");

  expect(screen.getByText("Searching…")).toBeOnTheScreen();
});

it("ignores a late response to an earlier query", async () => {
  const api = await openNewPlace();
  api.routes["GET /geocode"] = ({ params }) => [
    200,
    { results: [{ ...SARASOTA, name: params.q }] },
  ];
  delayNextRequest(api, "GET /geocode", { seconds: 2 });

  await searchAddress("Venice");
  await searchAddress("Naples");
  await advanceTime({ seconds: 2 });

  expect(
    screen.getByRole("button", { name: "Naples, Florida" }),
  ).toBeOnTheScreen();
});

it("offers the map when nothing matches", async () => {
  await openNewPlace([]);
  await searchAddress("zzz");

  await pressButton("Choose on the map");

  expect(screen.getByLabelText("Map of the alert radius")).toBeOnTheScreen();
});

it("retries a search that failed offline", async () => {
  const api = await openNewPlace();
  api.isOffline = true;
  await searchAddress("sara");
  api.isOffline = false;

  await pressButton("Retry");

  expect(screen.getByText("1 result")).toBeOnTheScreen();
});
