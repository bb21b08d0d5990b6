import {
  expect,
  getButton,
  getField,
  getText,
  requestSignInOtp,
  signIn,
  test,
} from "../support/app";
import { captureScreen } from "../support/capture";
import { createMsisdn, readOtp, setRouteFault } from "../support/simulator";

test("sign-in", async ({ page }) => {
  await page.goto("/");
  await getField(page, "Phone number").fill("901234567");
  await captureScreen(page, "sign-in");
  await getButton(page, "Language, English").click();
  await captureScreen(page, "sign-in-language");

  await requestSignInOtp(page, createMsisdn());
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await getField(page, "6-digit code").fill("000000");
    await expect(getText(page, `${attemptsLeft} attempt`)).toBeVisible();
  }
  await getField(page, "6-digit code").fill("482");
  await captureScreen(page, "code-wrong");
  await getField(page, "6-digit code").fill("000000");
  await captureScreen(page, "code-locked");
});

test("home states", async ({ page }) => {
  const msisdn = createMsisdn();
  await requestSignInOtp(page, msisdn);
  await page.route("**/home", () => undefined);
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
  await expect(page.getByRole("progressbar", { name: "Loading packages" })).toBeVisible();
  await captureScreen(page, "home-loading");

  await page.unrouteAll();
  await setRouteFault("/home", "server_error");
  await page.reload();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "home-error");
});

test("home without packages", async ({ page }) => {
  await signIn(page, "+992900000000");
  await captureScreen(page, "home-no-packages");
  await page.goto("/unknown");
  await expect(getButton(page, "Go to Home")).toBeVisible();
  await captureScreen(page, "not-found");
});
