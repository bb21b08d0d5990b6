import {
  confirmPayment,
  expect,
  fundWallet,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from "./support/app";
import {
  CAMERA_OPTIONS,
  fetchQrSample,
  pickQrPhoto,
  serveQrDecoder,
  showToCamera,
} from "./support/camera";
import { enterOtp, fillTransferForm, RECIPIENT_FIELD } from "./support/cards";

test.use(CAMERA_OPTIONS);

test.beforeEach(async ({ page }) => {
  showToCamera([]);
  await serveQrDecoder(page);
});

test("acceptance 7, number scanner: a number in view fills the recipient", async ({ page }) => {
  await signIn(page);
  await fillTransferForm(page, "", "25");
  await getButton(page, "Scan a number").click();

  await getField(page, "Text in front of the camera").fill("Tel: +992 91 800 44 55");

  await expect(getField(page, RECIPIENT_FIELD)).toHaveValue("91 800 4455");
  await expect(getField(page, "You send")).toHaveValue("25");
  await expect(getText(page, "M. Karimova · Navo wallet")).toBeVisible();
});

test("a QR code in front of the camera is paid with a one-time code", async ({ page }) => {
  showToCamera((await fetchQrSample("dynamic")).matrix);
  const msisdn = await signIn(page);
  await fundWallet(page, "100");
  await openTab(page, "Home");

  await getButton(page, "QR pay").click();
  await expect(getText(page, "Sabzavot Market")).toBeVisible();
  await confirmPayment(page);
  await enterOtp(page, msisdn);

  await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible();
  await expect(getText(page, /^63\.50\sTJS/)).toBeVisible();
});

test("a link in a photo is refused, and scanning works again", async ({ page }) => {
  await signIn(page);
  await getButton(page, "QR pay").click();

  await pickQrPhoto(page, "link");
  await expect(getText(page, "This isn't a payment code")).toBeVisible();
  await getButton(page, "Scan again").click();
  await pickQrPhoto(page, "static");

  await expect(getField(page, "Amount")).toBeEditable();
});
