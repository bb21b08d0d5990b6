import {
  expect,
  getButton,
  getField,
  getText,
  openTab,
  requestSignInOtp,
  signIn,
  test,
} from "./support/app";
import { createMsisdn, readOtp, setRouteFault } from "./support/simulator";

test("acceptance 1, sign-in: Home shows package placeholders, then the server's values", async ({
  page,
}) => {
  const msisdn = createMsisdn();
  await requestSignInOtp(page, msisdn);
  await setRouteFault("/home", "delay", 1500);

  await getField(page, "6-digit code").fill(await readOtp(msisdn));

  await expect(page.getByRole("progressbar", { name: "Loading packages" })).toBeVisible();
  await expect(getText(page, "12,480")).toBeVisible();
});

test("a line without packages keeps empty gauges", async ({ page }) => {
  await signIn(page, "+992900000000");

  await expect(getText(page, /^No package$/)).toHaveCount(3);
});

test("acceptance 2, wrong OTP: five wrong codes lock the input for 15 minutes", async ({
  page,
}) => {
  const msisdn = createMsisdn();
  await requestSignInOtp(page, msisdn);
  const wrongOtp = (await readOtp(msisdn)) === "000000" ? "111111" : "000000";
  const codeField = getField(page, "6-digit code");

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await codeField.fill(wrongOtp);
    await expect(getText(page, `${attemptsLeft} attempt`)).toBeVisible();
  }
  await codeField.fill(wrongOtp);

  await expect(getText(page, "Try again in 15 minutes")).toBeVisible();
  await expect(codeField).not.toBeEditable();
});

test("sign-out leaves no account data on the device", async ({ page }) => {
  const msisdn = await signIn(page);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(msisdn);
  await openTab(page, "More");

  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(getButton(page, "Get code")).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/navo:(account|queries)|refreshToken/);
});
