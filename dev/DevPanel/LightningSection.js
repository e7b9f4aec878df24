import { useState } from "react";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import RadioRow from "~/components/RadioRow";
import Section from "~/components/Section";
import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { formatCount, formatDirection } from "~/i18n/formatNumbers";
import getDestination from "~/lib/geo/getDestination";
import { convertToKm } from "~/lib/units/distance";
import { restartAllPollers } from "~/stores/polling";

import { injectStrike, startStorm } from "../shell/devServer";
import ActionRow from "./controls/ActionRow";
import SliderRow from "./controls/SliderRow";

async function injectStrikeNear(place, distanceValue) {
  const bearingDeg = Math.random() * 360;
  const distanceKm = convertToKm(distanceValue, place.unit);
  await injectStrike(getDestination(place, distanceKm, bearingDeg));
  restartAllPollers();
  return `Injected ${distanceValue} ${place.unit} ${formatDirection(bearingDeg)} of ${place.name}`;
}

async function startStormOver(place) {
  const strikeCount = await startStorm(place);
  restartAllPollers();
  return `Started over ${place.name} with ${formatCount(strikeCount)} strikes`;
}

export default function LightningSection() {
  const places = useLocatedPlaces();
  const [placeId, setPlaceId] = useState(null);
  const [distanceValue, setDistanceValue] = useState(2);
  const place = places.find(({ id }) => id === placeId) ?? places[0];

  if (!place) {
    return (
      <Section title="Lightning">
        <EmptyState
          icon="map-marker-question-outline"
          title="No place yet"
          body="Allow location or save a place in the app, then inject strikes near it."
        />
      </Section>
    );
  }

  return (
    <Section title="Lightning">
      {places.length > 1 && (
        <View role="radiogroup" aria-label="Place">
          {places.map(({ id, name }) => (
            <RadioRow
              key={id}
              title={name}
              isSelected={id === place.id}
              onPress={() => setPlaceId(id)}
            />
          ))}
        </View>
      )}
      <SliderRow
        title="Strike distance"
        suffix={` ${place.unit}`}
        min={1}
        max={60}
        value={distanceValue}
        onChange={setDistanceValue}
      />
      <ActionRow
        icon="lightning-bolt"
        title="Inject a strike"
        description={`${distanceValue} ${place.unit} from ${place.name}`}
        action={() => injectStrikeNear(place, distanceValue)}
      />
      <ActionRow
        icon="weather-lightning"
        title="Start a storm"
        description={`Over ${place.name}`}
        action={() => startStormOver(place)}
      />
    </Section>
  );
}
