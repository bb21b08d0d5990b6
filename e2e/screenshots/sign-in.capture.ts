import {
  expect,
  getButton,
  getField,
  getText,
  requestSignInOtp,
  signIn,
  test,
} from "../support/app";
import { captureScreen, captureWithText, refetchData } from "../support/capture";
import { NO_PACKAGES_MSISDN, signInAgain } from "../support/sampleAccounts";
import { createMsisdn, setRouteFault } from "../support/simulator";
import { API_URL } from "../support/stack";

test("sign-in", async ({ page }) => {
  await page.goto("/");
  await getField(page, "Phone number").fill("901234567");
  await captureScreen(page, "sign-in");
  await getField(page, "Phone number").fill("9012");
  await getButton(page, "Get code").click();
  await captureWithText(page, "Enter a Tajikistan number", "sign-in-invalid");
  await getField(page, "Phone number").fill("901234567");
  await page.context().setOffline(true);
  await getButton(page, "Get code").click();
  await captureWithText(page, "Can't reach Navo", "sign-in-offline");
  await page.context().setOffline(false);
  await getButton(page, "Language, English").click();
  await captureScreen(page, "sign-in-language");

  await requestSignInOtp(page, createMsisdn());
  await captureScreen(page, "code");
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await getField(page, "6-digit code").fill("000000");
    await expect(getText(page, `${attemptsLeft} attempt`)).toBeVisible();
  }
  await getField(page, "6-digit code").fill("482");
  await captureScreen(page, "code-wrong");
  await getField(page, "6-digit code").fill("000000");
  await captureScreen(page, "code-locked");
});

test("home after a failed refresh", async ({ page }) => {
  await signIn(page);
  await setRouteFault("/home", "server_error");
  await refetchData(page);
  await captureWithText(page, "Last updated", "home-stale");
});

test("home without packages", async ({ page }) => {
  await signInAgain(page, NO_PACKAGES_MSISDN);
  await captureScreen(page, "home-no-packages");
  await page.goto("/unknown");
  await expect(getButton(page, "Go to Home")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("crash", async ({ page }) => {
  await signInAgain(page, NO_PACKAGES_MSISDN);
  await page.route(`${API_URL}/cards`, (route) => route.fulfill({ json: [null] }));
  await page.goto("/cards");
  await captureWithText(page, "Your money and messages are safe", "crash");
});
