import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { useServices } from "~/services/ServicesContext";

/** Opens the Map on the place of a tapped notification or widget. */
export default function PlaceLinks() {
  const navigation = useNavigation();
  const { push, widgets } = useServices();

  const openPlace = useCallback(
    ({ placeId }) => navigation.navigate("Map", { placeId }),
    [navigation],
  );
  useEffect(() => push.onOpen(openPlace), [push, openPlace]);
  useEffect(() => widgets.onOpen(openPlace), [widgets, openPlace]);
  return null;
}
