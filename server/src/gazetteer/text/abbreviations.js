// Each table maps a word to the token that stands for it in the index and in queries.

const STREET_TYPES = new Map([
  ["av", "ave"],
  ["avenida", "ave"],
  ["avenue", "ave"],
  ["boulevard", "blvd"],
  ["causeway", "cswy"],
  ["circle", "cir"],
  ["court", "ct"],
  ["drive", "dr"],
  ["expressway", "expy"],
  ["freeway", "fwy"],
  ["highway", "hwy"],
  ["interstate", "i"],
  ["lane", "ln"],
  ["parkway", "pkwy"],
  ["place", "pl"],
  ["road", "rd"],
  ["route", "rte"],
  ["square", "sq"],
  ["strasse", "str"],
  ["street", "st"],
  ["terrace", "ter"],
  ["trail", "trl"],
]);

const DIRECTIONS = new Map([
  ["north", "n"],
  ["northeast", "ne"],
  ["east", "e"],
  ["southeast", "se"],
  ["south", "s"],
  ["southwest", "sw"],
  ["west", "w"],
  ["northwest", "nw"],
]);

const ORDINALS = new Map([
  ["first", "1"],
  ["second", "2"],
  ["third", "3"],
  ["fourth", "4"],
  ["fifth", "5"],
  ["sixth", "6"],
  ["seventh", "7"],
  ["eighth", "8"],
  ["ninth", "9"],
  ["tenth", "10"],
]);

export const ABBREVIATIONS = new Map([
  ...STREET_TYPES,
  ...DIRECTIONS,
  ...ORDINALS,
  ["doctor", "dr"],
  ["fort", "ft"],
  ["heights", "hts"],
  ["junior", "jr"],
  ["mount", "mt"],
  ["saint", "st"],
  ["sainte", "ste"],
  ["sankt", "st"],
]);
