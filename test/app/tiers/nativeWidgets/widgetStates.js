import {
  buildFeed,
  buildPlace,
  buildProximity,
  buildStrike,
  getIsoTime,
} from "~test/builders";

export const MARINA = buildPlace({ radiusValue: 10 });
const AS_OF = "As of Jul 2, 3:42 PM";

export const STORM = {
  closestStrike: { ...buildStrike(), distanceKm: 11, bearingDeg: 45 },
  lastStrikeAt: getIsoTime(-1),
  quietAt: getIsoTime(29),
};

export function buildModel(proximity, overrides) {
  return {
    hasWidgets: true,
    place: MARINA,
    proximity: buildProximity(proximity),
    clockOffsetMs: 0,
    ...overrides,
  };
}

/** The texts of each size in reading order. `medium` defaults to `small`. */
export const STATES = [
  {
    name: "strike",
    model: buildModel(STORM),
    small: ["Marina", "6.8", "mi", "NE · 3:41 PM", AS_OF],
    medium: [
      "Marina",
      "Within 10 mi",
      "6.8",
      "mi NE",
      "At 3:41 PM",
      "N",
      AS_OF,
    ],
  },
  {
    name: "old closest strike in a continuing storm",
    model: buildModel({
      ...STORM,
      closestStrike: {
        ...STORM.closestStrike,
        timeMs: Date.parse(getIsoTime(-50)),
      },
    }),
    small: ["Marina", "6.8", "mi", "NE · 2:52 PM", "Another at 3:41 PM", AS_OF],
    medium: [
      "Marina",
      "Within 10 mi",
      "6.8",
      "mi NE",
      "At 2:52 PM",
      "Another at 3:41 PM",
      "N",
      AS_OF,
    ],
  },
  {
    name: "My Location",
    model: buildModel({}, { place: { ...MARINA, kind: "myLocation" } }),
    small: [
      "Last location",
      "No strikes",
      "within 10 mi\n2:42 PM – 3:42 PM",
      AS_OF,
    ],
  },
  {
    name: "stale strike",
    model: buildModel({ ...STORM, feed: buildFeed({ status: "delayed" }) }),
    small: ["Marina", "6.8", "mi", "NE · 3:41 PM", "Not up to date", AS_OF],
    medium: [
      "Marina",
      "6.8",
      "mi NE",
      "At 3:41 PM",
      "Not up to date",
      "N",
      AS_OF,
    ],
  },
  {
    name: "partly covered strike",
    model: buildModel({ closestStrike: STORM.closestStrike, isCovered: false }),
    small: ["Marina", "6.8", "mi", "NE · 3:41 PM", "Partial coverage", AS_OF],
    medium: [
      "Marina",
      "6.8",
      "mi NE",
      "At 3:41 PM",
      "Partial coverage",
      "N",
      AS_OF,
    ],
  },
  {
    name: "quiet",
    model: buildModel(),
    small: ["Marina", "No strikes", "within 10 mi\n2:42 PM – 3:42 PM", AS_OF],
  },
  {
    name: "active after an outage",
    model: buildModel({
      lastStrikeAt: getIsoTime(-70),
      quietAt: getIsoTime(20),
    }),
    small: ["Marina", "Lightning", "was within 10 mi", AS_OF],
    medium: ["Marina", "Within 10 mi", "Lightning", "was within 10 mi", AS_OF],
  },
  {
    name: "delayed feed",
    model: buildModel({ feed: buildFeed({ status: "delayed" }) }),
    small: ["Marina", "No current data", "Tap to check", AS_OF],
  },
  {
    name: "just resumed feed",
    model: buildModel({ feed: buildFeed({ coveredSince: getIsoTime(-0.5) }) }),
    small: ["Marina", "No current data", "Tap to check", AS_OF],
  },
  {
    name: "no data",
    model: buildModel({}, { proximity: undefined }),
    small: ["Marina", "No current data", "Tap to check"],
  },
  {
    name: "outside coverage",
    model: buildModel({ isCovered: false }),
    small: ["Marina", "No coverage", "Strikes here can go undetected", AS_OF],
  },
  {
    name: "no place",
    model: { hasWidgets: true, place: null },
    small: ["Nearbolt", "No place yet", "Open Nearbolt to add one"],
  },
  {
    name: "cleared",
    model: null,
    small: ["Nearbolt", "No place yet", "Open Nearbolt to add one"],
  },
  {
    name: "not Pro",
    model: { hasWidgets: false },
    small: ["Nearbolt", "Part of Pro", "Tap for the live map"],
  },
].map((state) => ({ medium: state.small, ...state }));
