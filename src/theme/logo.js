/** The bolt of the logo, in a 100 × 100 view box. */
export const BOLT_PATH =
  "M57.5 22.5 34.5 54h12.6l-4.6 23.5 23-32.5H52.6l4.9-22.5Z";
