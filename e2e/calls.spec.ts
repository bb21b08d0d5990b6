import type { Page } from "@playwright/test";

import { expect, getButton, getField, getText, openTab, signIn, test } from "./support/app";
import {
  connectCall,
  dialMadina,
  FAKE_MICROPHONE_OPTIONS,
  listMicrophoneStates,
  listStatistics,
  measureAudioEnergy,
  openCalls,
  setContacts,
  signInPair,
} from "./support/calls";
import { HAS_COTURN, startCoturn } from "./support/coturn";

const AUDIBLE_ENERGY = 0.001;
const SILENT_ENERGY = 0.000_01;

test.use(FAKE_MICROPHONE_OPTIONS);

async function expectAudio(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await expect.poll(() => measureAudioEnergy(page)).toBeGreaterThan(AUDIBLE_ENERGY);
  }
}

test("acceptance 11, contacts denied: an explanation and a Settings link are shown", async ({
  page,
}) => {
  await signIn(page);
  await openCalls(page, "Contacts");
  page.once("dialog", (dialog) => void dialog.dismiss());

  await getButton(page, "Continue").click();

  await expect(getText(page, "Contacts are turned off")).toBeVisible();
  await expect(getText(page, "Allow access to call people by name")).toBeVisible();
  await expect(getButton(page, "Open Settings")).toBeVisible();
});

test("audio flows both ways, stops on mute and ends on hang-up", async ({ page, browser }) => {
  const callee = await signInPair(page, browser);
  await connectCall(page, callee);
  await expectAudio(page, callee);

  await page.getByRole("switch", { name: "Mute" }).click();
  await expect.poll(() => measureAudioEnergy(callee)).toBeLessThan(SILENT_ENERGY);
  await expectAudio(page);

  await getButton(callee, "Hang up").click();
  await expect(getText(page, "Call ended")).toBeVisible();
  for (const party of [page, callee]) expect(await listMicrophoneStates(party)).toEqual(["ended"]);
});

test("a call passes through coturn", async ({ page, browser }) => {
  test.skip(!HAS_COTURN, "coturn is required: `turnserver` is not on PATH");
  const stopCoturn = await startCoturn();
  try {
    const callee = await signInPair(page, browser, "relay");
    await connectCall(page, callee);

    await expectAudio(page, callee);
    const candidates = await listStatistics(page, "local-candidate");
    expect(new Set(candidates.map((candidate) => candidate.candidateType))).toEqual(
      new Set(["relay"]),
    );
  } finally {
    await stopCoturn();
  }
});

test("a call restarts ICE and carries on after the network returns", async ({ page, browser }) => {
  const callee = await signInPair(page, browser);
  await connectCall(page, callee);
  const readIceUsername = async (): Promise<unknown> =>
    (await listStatistics(page, "transport"))[0]?.iceLocalUsernameFragment;
  const firstUsername = await readIceUsername();

  // NetInfo follows this event, and the offline emulation alone leaves the socket open.
  for (const isOffline of [true, false]) {
    await callee.context().setOffline(isOffline);
    await callee.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
  }

  await expect.poll(readIceUsername).not.toBe(firstUsername);
  await expectAudio(page, callee);
});

test("a relaunch of the peer's app ends the call", async ({ page, browser }) => {
  const callee = await signInPair(page, browser);
  await connectCall(page, callee);

  await callee.reload();

  await expect(getText(page, "Connection lost")).toBeVisible();
  expect(await listMicrophoneStates(page)).toEqual(["ended"]);
});

test("an app that opens during the ringing shows the call", async ({ page, browser }) => {
  const callee = await signInPair(page, browser);
  await callee.goto("about:blank");
  await dialMadina(page);
  await expect(getText(page, "Ringing…")).toBeVisible();

  await callee.goto("/calls?section=recents");
  await getButton(callee, "Decline").click();

  await expect(getText(page, "Call declined")).toBeVisible();
});

test("a missed call shows a badge, and a tap calls back", async ({ page, browser }) => {
  const callee = await signInPair(page, browser);
  await dialMadina(page);
  await expect(getButton(callee, "Accept")).toBeVisible();
  await getButton(page, "Hang up").click();

  await openTab(callee, "Calls, 1");
  await openTab(callee, "Recents, 1");
  await getButton(callee, /^Farid, Missed/).click();

  await expect(getButton(page, "Accept")).toBeVisible();
});

test("the last of 5,000 contacts is synced and found by search", async ({ page }) => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    name: `Contact ${index}`,
    numbers: [index === 4999 ? "91 800 4455" : `92 ${1_000_000 + index}`],
  }));
  await setContacts(page, "granted", contacts);
  await signIn(page);

  await openCalls(page, "Contacts");
  await getField(page, "Search by name or number").fill("4999");

  await expect(getButton(page, /^Contact 4999.*Uses Navo/)).toBeVisible();
});
