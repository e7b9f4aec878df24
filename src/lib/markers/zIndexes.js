/** Single strikes use the values from `strike` up to, but not including, `count`. */
const Z_INDEXES = {
  strike: 10,
  count: 30,
  highlight: 40,
  pin: 50,
  userDot: 60,
  pinnedStrike: 70,
};

export default Z_INDEXES;
