import { test } from "../support/fixtures";
import { LONGEST_NAME, MARINA } from "../support/places";

const PUSH = {
  id: 1,
  kind: "strike",
  title: `Lightning 2.0 mi NE of ${LONGEST_NAME}`,
  body: "Strike at 3:41 PM near Gandy Boulevard.",
};

test.use({ viewport: { width: 1366, height: 900 } });

test("dev-panel", async ({ app, page }) => {
  await app.open({
    "nearbolt.places": { savedPlaces: [{ ...MARINA, name: LONGEST_NAME }] },
    "nearbolt-dev.push": { isDeliveryOn: true },
  });
  await page.getByText(/Live · \d\d/).waitFor();
  await app.patchApi("/dev/pushes", () => ({ pushes: [PUSH] }));
  await app.captureScreen(PUSH.title);
});
