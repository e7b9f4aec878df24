import { Marker } from "react-native-maps";

import { updateFilters } from "~/stores/filters";
import { advanceTime } from "~test/appDriver";
import { buildStrike } from "~test/builders";
import { launchMap } from "~test/mapDriver";

const renderMarker = jest.spyOn(Marker.prototype, "render");

function buildRing(strikeCount, distanceKm) {
  return Array.from({ length: strikeCount }, (_, index) =>
    buildStrike({ distanceKm, bearingDeg: (index * 360) / strikeCount }),
  );
}

async function launchWithStorm() {
  updateFilters({ style: "dot" });
  const api = await launchMap({
    api: { strikes: [buildStrike(), ...buildRing(200, 20)] },
  });
  renderMarker.mockClear();
  return api;
}

it("renders only the new markers when a poll brings 20 strikes", async () => {
  const api = await launchWithStorm();
  api.strikes.push(...buildRing(20, 30));

  await advanceTime({ seconds: 30 });

  expect(renderMarker).toHaveBeenCalledTimes(20);
});

it("renders no marker on the one-second tick", async () => {
  await launchWithStorm();

  await advanceTime({ seconds: 5 });

  expect(renderMarker).not.toHaveBeenCalled();
});
