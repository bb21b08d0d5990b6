import { type Browser, type Page, test as baseTest } from "@playwright/test";

import { expect, getButton, getText, openTab, signIn } from "./app";
import { createMsisdn } from "./simulator";
import { findChromium } from "./stack";

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
    microphoneTracks: MediaStreamTrack[];
  }
}

export const FAKE_MICROPHONE_OPTIONS: Parameters<typeof baseTest.use>[0] = {
  launchOptions: {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      "--allow-loopback-in-peer-connection",
      "--disable-features=WebRtcHideLocalIpsWithMdns",
    ],
  },
};

/** Sets what the development contacts service answers, from the next page load on. */
export async function setContacts(
  page: Page,
  permission: string,
  contacts?: { name: string; numbers: string[] }[],
): Promise<void> {
  const json = JSON.stringify(
    contacts?.map((contact, id) => ({ ...contact, id: `${id}` })) ?? null,
  );
  await page.addInitScript(
    (values) => Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value)),
    { "dev:contactsPermission": permission, "dev:contacts": json },
  );
}

/** Records the page's connections and microphones. It runs in the browser. */
function observeWebRtc(iceTransportPolicy: RTCIceTransportPolicy): void {
  window.peerConnections = [];
  window.microphoneTracks = [];
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(Connection, [configuration]) {
      const connection = new Connection({ ...configuration, iceTransportPolicy });
      window.peerConnections.push(connection);
      return connection;
    },
  });
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.microphoneTracks.push(...stream.getTracks());
    return stream;
  };
}

/** Signs in Farid on `caller` and Madina in a new context. Each has the other as a contact. */
export async function signInPair(
  caller: Page,
  browser: Browser,
  iceTransportPolicy: RTCIceTransportPolicy = "all",
): Promise<Page> {
  const context = await browser.newContext();
  const callee = await context.newPage();
  caller.once("close", () => void context.close());
  const [callerMsisdn, calleeMsisdn] = [createMsisdn(), createMsisdn()];
  await setContacts(caller, "granted", [{ name: "Madina", numbers: [calleeMsisdn] }]);
  await setContacts(callee, "granted", [{ name: "Farid", numbers: [callerMsisdn] }]);
  for (const page of [caller, callee]) await page.addInitScript(observeWebRtc, iceTransportPolicy);
  await Promise.all([signIn(caller, callerMsisdn), signIn(callee, calleeMsisdn)]);
  return callee;
}

export async function openCalls(page: Page, section: string): Promise<void> {
  await openTab(page, "Calls");
  await openTab(page, section);
}

export async function dialMadina(caller: Page): Promise<void> {
  await openCalls(caller, "Contacts");
  await getButton(caller, /^Madina.*Uses Navo/).click();
  await getButton(caller, "Internet call").click();
}

export async function connectCall(caller: Page, callee: Page): Promise<void> {
  await dialMadina(caller);
  await getButton(callee, "Accept").click();
  for (const page of [caller, callee])
    await expect(getText(page, /Internet call · \d/)).toBeVisible();
}

export function listStatistics(page: Page, type: string): Promise<Record<string, unknown>[]> {
  return page.evaluate(async (expectedType) => {
    const statistics: Record<string, unknown>[] = [];
    const report = await window.peerConnections.at(-1)?.getStats();
    report?.forEach((item) => item.type === expectedType && statistics.push(item));
    return statistics;
  }, type);
}

/** The energy of the audio that arrives in the next 1.5 s. The fake microphone beeps within it. */
export async function measureAudioEnergy(page: Page): Promise<number> {
  const readEnergy = async (): Promise<number> =>
    Number((await listStatistics(page, "inbound-rtp"))[0]?.totalAudioEnergy ?? 0);
  const startEnergy = await readEnergy();
  await page.waitForTimeout(1500);
  return (await readEnergy()) - startEnergy;
}

export function listMicrophoneStates(page: Page): Promise<string[]> {
  return page.evaluate(() => window.microphoneTracks.map((track) => track.readyState));
}
