import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createHome, getFutureTime, MSISDN, TOKENS } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import { fillField, pressControl, renderSignedOutApp } from "@/test/renderApp";

async function requestOtp(number = "90 123 4567") {
  renderSignedOutApp();
  await fillField("Phone number", number);
  await pressControl("Get code");
}

beforeEach(() => {
  fakeServer.respond("POST /auth/otp", {
    resendAt: getFutureTime(60),
    expiresAt: getFutureTime(300),
  });
  fakeServer.respond("POST /auth/verify", TOKENS);
  fakeServer.respond("GET /home", createHome());
});

it("acceptance 1, sign-in: Home shows package placeholders, then the server's values", async () => {
  let sendHome = () => {};
  const homeResponse = new Promise((resolve) => (sendHome = () => resolve(createHome())));
  fakeServer.respond("GET /home", () => homeResponse);
  await requestOtp();

  await fillField("6-digit code", "475939");

  expect(await screen.findByLabelText("Loading packages")).toBeOnTheScreen();
  sendHome();
  expect(await screen.findByText("12,480")).toBeOnTheScreen();
});

it("acceptance 2, wrong OTP: five wrong codes lock the input for 15 minutes", async () => {
  await requestOtp();
  for (const attemptsLeft of [4, 3, 2, 1]) {
    fakeServer.refuse("POST /auth/verify", 422, "otp_invalid", `${attemptsLeft} attempts left.`);
    await fillField("6-digit code", "000000");
    await screen.findByText(`${attemptsLeft} attempts left.`);
  }
  fakeServer.refuse("POST /auth/verify", 429, "otp_locked", "Locked", {
    lockedUntil: getFutureTime(900),
  });

  await fillField("6-digit code", "000000");

  expect(await screen.findByText(/Try again in 15 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toBeDisabled();
});

it("sends a pasted number and code in their clean form, with the device's platform", async () => {
  await requestOtp("(+992) 90-123-45-67");

  await fillField("6-digit code", "004 759");

  await screen.findByText("12,480");
  expect(fakeServer.listRequests("POST /auth/verify")[0]?.body).toMatchObject({
    msisdn: MSISDN,
    otp: "004759",
    device: { platform: Platform.OS },
  });
});

it("names the cause of an invalid number", async () => {
  await requestOtp("90123456");

  expect(await screen.findByText(/9 digits after \+992/)).toBeOnTheScreen();
});

it("continues with the code that was sent less than a minute ago", async () => {
  const details = { resendAt: getFutureTime(42), isCodeUsable: true };
  fakeServer.refuse("POST /auth/otp", 429, "otp_resend_too_soon", "Too soon", details);

  await requestOtp();

  expect(await screen.findByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
});

it("switches language on the first screen", async () => {
  renderSignedOutApp();

  await pressControl("Language, English");
  await pressControl("Тоҷикӣ", "radio");

  expect(await screen.findByRole("button", { name: "Гирифтани рамз" })).toBeOnTheScreen();
});

it("discards a session that the keychain kept from an earlier installation", async () => {
  const services = createFakeServices();
  await services.tokenStorage.write(JSON.stringify(TOKENS));

  renderSignedOutApp("/", services);

  await screen.findByRole("button", { name: "Get code" });
  expect(await services.tokenStorage.read()).toBeNull();
});
