import createFakeOpenEvents from "./createFakeOpenEvents";
import createFakeStore from "./createFakeStore";

export const useFakeWidgetsStore = createFakeStore("widgets", {
  /** The model that the app last sent to the widgets. */
  model: null,
  /** Setting this to {placeId} taps a widget. */
  pendingTap: null,
});

/** @type {import("~/services/contracts").WidgetService} */
export default {
  update: async (model) => useFakeWidgetsStore.setState({ model }),
  onOpen: createFakeOpenEvents(useFakeWidgetsStore),
};
