import i18next from "i18next";

import en from "./locales/en";

i18next.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, never markup, so names stay as typed.
  interpolation: { escapeValue: false },
});

/** The language is fixed for a launch, so components need no subscription. */
export const t = i18next.t;
