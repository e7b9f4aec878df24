import { expect, test } from "../support/fixtures";

test("aims the camera at a sprite candidate from Find", async ({
  app,
  page,
}) => {
  await app.open();
  await app.pressButton("Find");
  await app.pressButton(/Sprite candidates/);
  const candidate = page.getByRole("button", { name: /kA, .* tilt/ }).first();
  const current = await candidate.getByText(/^\d+ kA$/).textContent();

  await candidate.click();
  await expect(
    page.getByRole("heading", { name: "Positive ground strike" }),
  ).toBeVisible();
  await app.pressButton("Camera aim");

  await expect(
    page.getByText(`Positive ground strike · ${current}`),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: /from true north/ }),
  ).toBeVisible();
  await expect(page.getByText("Phone is at 0°. Tilt up.")).toBeVisible();
});
