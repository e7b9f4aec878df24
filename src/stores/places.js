import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { t } from "~/i18n";
import getDistanceKm from "~/lib/geo/getDistanceKm";
import { convertRadius, DEFAULT_RADIUS_VALUES } from "~/lib/units/radius";

import persistOptions from "./persistOptions";
import { useSettingsStore } from "./settings";

const MIN_MOVE_KM = 0.5;

function createMyLocation() {
  const { unit } = useSettingsStore.getInitialState();
  return {
    id: randomUUID(),
    kind: "myLocation",
    name: t("common.myLocation"),
    lat: null,
    lon: null,
    radiusValue: DEFAULT_RADIUS_VALUES[unit],
    unit,
    alertsOn: true,
    lastLocationAt: null,
  };
}

export const usePlacesStore = create(
  persist(
    () => ({
      myLocation: createMyLocation(),
      savedPlaces: [],
      /** The last time that the phone was within 500 m of `myLocation`. */
      locationConfirmedAtMs: null,
    }),
    { ...persistOptions, name: "nearbolt.places", version: 1 },
  ),
);

function mapPlaces(transform) {
  usePlacesStore.setState(({ myLocation, savedPlaces }) => ({
    myLocation: transform(myLocation),
    savedPlaces: savedPlaces.map(transform),
  }));
}

/** Saves a place from its name, lat, lon, radiusValue and unit. */
export function addPlace(fields) {
  const place = {
    ...fields,
    id: randomUUID(),
    kind: "saved",
    alertsOn: true,
    lastLocationAt: null,
  };
  usePlacesStore.setState(({ savedPlaces }) => ({
    savedPlaces: [...savedPlaces, place],
  }));
  return place;
}

export function updatePlace(id, changes) {
  mapPlaces((place) => (place.id === id ? { ...place, ...changes } : place));
}

export function removePlace(id) {
  usePlacesStore.setState(({ savedPlaces }) => ({
    savedPlaces: savedPlaces.filter((place) => place.id !== id),
  }));
}

export function convertPlacesToUnit(unit) {
  mapPlaces((place) => ({ ...place, ...convertRadius(place, unit) }));
}

export function confirmLocation(timeMs) {
  usePlacesStore.setState({ locationConfirmedAtMs: timeMs });
}

/** Moves My Location to a fix, unless the fix is within 500 m of it. */
export function recordPosition({ lat, lon }, timeMs) {
  const { myLocation } = usePlacesStore.getState();
  const hasMoved =
    myLocation.lat === null ||
    getDistanceKm(myLocation, { lat, lon }) > MIN_MOVE_KM;

  confirmLocation(timeMs);
  if (hasMoved) {
    const lastLocationAt = new Date(timeMs).toISOString();
    updatePlace(myLocation.id, { lat, lon, lastLocationAt });
  }
}
