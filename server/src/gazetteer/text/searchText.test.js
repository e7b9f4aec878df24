import { expect, it } from "vitest";
import { getSearchText } from "./searchText.js";

it.each([
  ["São Paulo", "sao paulo"],
  ["Tromsø", "TROMSO"],
  ["Łódź", "lodz"],
  ["İstanbul", "istanbul"],
  ["Saint Petersburg", "St.Petersburg"],
  ["Coeur d’Alene", "coeur dalene"],
  ["Winston-Salem", "winston salem"],
  ["Washington, D.C.", "washington dc"],
  ["Hauptstraße", "Hauptstr."],
  ["North Fourth Avenue", "N 4th Ave"],
  ["Brighton & Hove", "brighton and hove"],
])("gives %j and %j the same tokens", (name, query) => {
  expect(getSearchText(query)).toBe(getSearchText(name));
});

it("keeps letters of every script", () => {
  expect(getSearchText("Москва, 東京")).toBe("москва 東京");
});
