import { shallow } from "zustand/shallow";

import DividedList from "~/components/DividedList";
import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import getDestination from "~/lib/geo/getDestination";
import { useMapStore } from "~/stores/map";
import { usePlacesStore } from "~/stores/places";

import { TAMPA, useFakeLocationStore } from "../fakes/location";
import { fetchLatestStrike } from "../shell/devServer";
import { tapPush } from "../shell/pushes";
import ActionRow from "./controls/ActionRow";
import ChoiceRow from "./controls/ChoiceRow";

// With the simulated feed, Denver is quiet and Paris is outside coverage.
const PRESET_POSITIONS = {
  tampa: TAMPA,
  denver: { lat: 39.74, lon: -104.99 },
  paris: { lat: 48.86, lon: 2.35 },
  noFix: null,
};
const PRESET_LABELS = {
  tampa: "Tampa",
  denver: "Denver",
  paris: "Paris",
  noFix: "No fix",
};
const STRIKE_OFFSET_KM = 5;

function setPosition(position) {
  useFakeLocationStore.setState({ position });
  // The map does not follow the position, but a notification tap centres it.
  if (position) tapPush({ placeId: usePlacesStore.getState().myLocation.id });
}

async function moveToLatestStrikes() {
  setPosition(getDestination(await fetchLatestStrike(), STRIKE_OFFSET_KM, 180));
}

function moveToMapCenter() {
  const { lastRegion } = useMapStore.getState();
  if (!lastRegion) throw new Error("Open the map first.");
  setPosition({ lat: lastRegion.lat, lon: lastRegion.lon });
}

function PositionControls() {
  const position = useFakeLocationStore((state) => state.position);
  const presetName = Object.keys(PRESET_POSITIONS).find((name) =>
    shallow(PRESET_POSITIONS[name], position),
  );

  return (
    <DividedList>
      <ChoiceRow
        title="Position"
        labels={PRESET_LABELS}
        value={presetName}
        onChange={(name) => setPosition(PRESET_POSITIONS[name])}
      />
      <ActionRow
        icon="radar"
        title="Move to the latest strikes"
        description="Wherever the feed has them"
        action={moveToLatestStrikes}
      />
      <ActionRow
        icon="crosshairs"
        title="Move to the map's center"
        action={moveToMapCenter}
      />
    </DividedList>
  );
}

export default function PositionSection({ isOnPhone }) {
  const isUsedOnPhone = useFakeLocationStore((state) => state.isUsedOnPhone);

  return (
    <Section title="Location">
      {isOnPhone && (
        <SwitchRow
          icon="crosshairs-gps"
          title="Fake location"
          description="In place of this phone's own"
          isOn={isUsedOnPhone}
          onChange={(isOn) =>
            useFakeLocationStore.setState({ isUsedOnPhone: isOn })
          }
        />
      )}
      {(isUsedOnPhone || !isOnPhone) && <PositionControls />}
    </Section>
  );
}
