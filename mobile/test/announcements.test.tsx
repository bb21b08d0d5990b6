import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Notice } from "@/components/Notice";
import { showSuccessToast } from "@/utils/toasts";

import { createHome } from "./factories";
import { fakeServer } from "./fakeServer";
import { pressControl, renderApp } from "./renderApp";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function expectAnnouncement(text: string): Promise<void> {
  await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringContaining(text)));
}

beforeEach(() => {
  announce.mockClear();
  fakeServer.respond("GET /home", createHome());
});

it("announces a screen that failed to load", async () => {
  fakeServer.refuse("GET /cards", 500, "server_error", "Try again.");

  await renderApp("/cards");

  await expectAnnouncement("Couldn't load this");
});

it("announces a field's error", async () => {
  await renderApp("/cards/new");

  await pressControl("Continue");

  await expectAnnouncement("Enter the card number.");
});

it("announces a success toast", async () => {
  await renderApp("/about");
  await screen.findByText("Privacy policy");

  act(() => showSuccessToast("Card added"));

  await expectAnnouncement("Card added");
});

it("does not announce a notice that only informs", () => {
  render(<Notice tone="green" message="At this pace you have enough." />);

  expect(announce).not.toHaveBeenCalled();
});
