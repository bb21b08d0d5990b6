import { fireEvent, screen } from "@testing-library/react-native";

import { createHome, createQuote, createTransaction, getFutureTime } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { fillField, pressControl, renderApp } from "@/test/renderApp";

jest.mock("expo-camera", () => jest.requireActual("@/test/cameraMock"));

const PAYLOAD = "000201 50%25 ~1 & a+b/кафе?";

async function scanCode(frameCount = 1) {
  const { onBarcodeScanned } = (await screen.findByTestId("camera")).props;
  for (let index = 0; index < frameCount; index += 1) onBarcodeScanned({ data: PAYLOAD });
  await screen.findByText("Sabzavot Market");
}

beforeEach(async () => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("POST /merchants/lookup", {
    merchant: { id: "market", name: "Sabzavot Market", address: "Rudaki 84" },
    amount: "40.00",
    isAmountFixed: true,
    isTipRequested: false,
  });
  fakeServer.respond("POST /quotes", createQuote({ requiresOtp: true }));
  fakeServer.respond("POST /quotes/quote-1/otp", { resendAt: getFutureTime(60) });
  fakeServer.respond("POST /payments", createTransaction());
  await renderApp("/qr");
});

it("sends the scanned text to the server unchanged", async () => {
  await scanCode();

  expect(fakeServer.listRequests("POST /merchants/lookup")[0]?.body).toEqual({ payload: PAYLOAD });
});

it("navigates once for many frames, and scans again after going back", async () => {
  await scanCode(5);

  await pressControl("Back");

  expect(await screen.findByText("Point at the shop's QR code")).toBeOnTheScreen();
  await scanCode();
});

it("turns the torch on", async () => {
  fireEvent.press(await screen.findByRole("button", { name: "Light" }));

  expect(screen.getByTestId("camera").props.enableTorch).toBe(true);
});

it("pays a fixed amount with the one-time code", async () => {
  await scanCode();
  expect(screen.queryByLabelText("Amount")).toBeNull();

  await pressControl("Confirm");
  await pressControl(/^Pay 41\.00/);
  await fillField("6-digit code", "475939");

  expect(await screen.findByRole("heading", { name: "Paid" })).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /payments")[0]?.body.otp).toBe("475939");
});
