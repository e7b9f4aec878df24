import { screen } from "@testing-library/react-native";

import { removePlace } from "~/stores/places";
import { applyChange, pressButton, pressControl } from "~test/appDriver";
import { buildPlace } from "~test/builders";

import {
  buildEmptyHistory,
  buildHistory,
  buildStorm,
  EMPTY_TEXT,
  launchHistory,
} from "./historyDriver";

const TWO_STORM_HISTORY = buildHistory({
  strikeCounts: [0, 0, 0, 0, 776, 508, 0],
  storms: [buildStorm(), buildStorm({ ageMin: 48 * 60, count: 776 })],
});

describe("the week", () => {
  it("shows the total within the place's radius", async () => {
    await launchHistory({ history: TWO_STORM_HISTORY });

    expect(screen.getByText("1,284 strikes")).toBeOnTheScreen();
    expect(screen.getByText("Last 7 days, within 10 mi")).toBeOnTheScreen();
  });

  it("lists a storm's start, end, count and peak current", async () => {
    await launchHistory();

    expect(screen.getByText("Thu, 3:42 – 5:22 PM")).toBeOnTheScreen();
    expect(screen.getByText("508 strikes · peak 214 kA")).toBeOnTheScreen();
  });

  it("lists a newer single strike after the storms", async () => {
    const singleStrike = buildStorm({ ageMin: 60, durationMin: 0, count: 1 });
    await launchHistory({
      history: buildHistory({ storms: [singleStrike, buildStorm()] }),
    });

    const buttons = screen.getAllByRole("button", { name: /^Replay / });

    expect(buttons.at(-1)).toHaveAccessibleName("Replay Today, 2:42 PM");
  });

  it("lists only the storms of a pressed bar's day", async () => {
    await launchHistory({ history: TWO_STORM_HISTORY });

    await pressButton("Wednesday: 776 strikes");

    expect(screen.getByText("Wed, 3:42 – 5:22 PM")).toBeOnTheScreen();
    expect(screen.queryByText("Thu, 3:42 – 5:22 PM")).toBeNull();
  });

  it("lists every storm again after Show all 7 days", async () => {
    await launchHistory({ history: TWO_STORM_HISTORY });
    await pressButton("Wednesday: 776 strikes");

    await pressButton("Show all 7 days");

    expect(screen.getByText("Thu, 3:42 – 5:22 PM")).toBeOnTheScreen();
  });
});

describe("missing data", () => {
  it("reports no strikes for a covered and complete week", async () => {
    await launchHistory({ history: buildEmptyHistory() });

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it("marks a day with a feed outage as incomplete, not as zero", async () => {
    await launchHistory({
      history: buildHistory({ incompleteDates: ["2027-06-28"] }),
    });

    expect(
      screen.getByRole("img", { name: "Monday: incomplete data" }),
    ).toHaveTextContent("?Mon");
  });

  it("gives the count of a day with a feed outage as a lower bound", async () => {
    await launchHistory({
      history: buildHistory({ incompleteDates: ["2027-07-01"] }),
    });

    expect(
      screen.getByRole("button", { name: /^Thursday: at least 508 strikes/ }),
    ).toHaveTextContent("508+Thu");
  });

  it("does not report no strikes for a week with a feed outage", async () => {
    await launchHistory({
      history: buildEmptyHistory({ incompleteDates: ["2027-06-28"] }),
    });

    expect(screen.getByText("Incomplete data")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it("does not report no strikes for a place outside coverage", async () => {
    await launchHistory({ history: buildEmptyHistory({ isCovered: false }) });

    expect(screen.getByText("Outside coverage")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it("qualifies the total of a partly covered place", async () => {
    await launchHistory({ history: buildHistory({ isCovered: false }) });

    expect(screen.getByText("508+ strikes")).toBeOnTheScreen();
    expect(screen.getByText(/^Part of this area is outside/)).toBeOnTheScreen();
  });
});

describe("places", () => {
  const marina = buildPlace({ radiusValue: 20, unit: "km" });

  it("requests the picked place's circle in the phone's time zone", async () => {
    const api = await launchHistory({ savedPlaces: [marina] });

    await pressControl("radio", "Marina");

    expect(api.getRequests("GET /history").at(-1).params).toEqual({
      lat: marina.lat,
      lon: marina.lon,
      radiusKm: 20,
      timeZone: "America/New_York",
    });
  });

  it("does not show one place's answer for another", async () => {
    const api = await launchHistory({
      history: buildEmptyHistory(),
      savedPlaces: [marina],
    });
    api.routes["GET /history"] = () => new Promise(() => {});

    await pressControl("radio", "Marina");

    expect(screen.getByLabelText("Loading history")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it("returns to My Location when the picked place is deleted", async () => {
    await launchHistory({ savedPlaces: [marina] });
    await pressControl("radio", "Marina");

    await applyChange(() => removePlace(marina.id));

    expect(screen.getByRole("radio", { name: "My Location" })).toBeChecked();
  });

  it("loads the history once a user without a place allows location", async () => {
    await launchHistory({ location: { permission: "undetermined" } });

    await pressButton("Use location");

    expect(screen.getByText("508 strikes")).toBeOnTheScreen();
  });
});
