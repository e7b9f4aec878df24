import getPermissionStatus from "./getPermissionStatus";

it.each`
  situation                                     | status            | granted  | canAskAgain | expected
  ${"after a grant"}                            | ${"granted"}      | ${true}  | ${true}     | ${"granted"}
  ${"before the first prompt"}                  | ${"undetermined"} | ${false} | ${true}     | ${"undetermined"}
  ${"before the first prompt on Android 13"}    | ${"denied"}       | ${false} | ${true}     | ${"undetermined"}
  ${"after a final refusal"}                    | ${"denied"}       | ${false} | ${false}    | ${"blocked"}
  ${"with notifications turned off on Android"} | ${"denied"}       | ${true}  | ${true}     | ${"blocked"}
`(
  "returns $expected $situation",
  ({ status, granted, canAskAgain, expected }) => {
    expect(getPermissionStatus({ status, granted, canAskAgain })).toBe(
      expected,
    );
  },
);
