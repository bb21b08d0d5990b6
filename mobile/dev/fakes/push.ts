import type { PushPermission, PushService } from "@/services/push";
import { needsBanner } from "@/utils/pushBanners";

import { simulatorUrl } from "../settings";

const TOKEN_KEY = "fake:pushToken";
const PERMISSION_KEY = "fake:pushPermission";
const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 6000;

interface SimulatorPush {
  title: string;
  body: string;
  data: Record<string, unknown>;
  sentAt: string;
}

function getToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

function getPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === "denied" || permission === "undetermined" ? permission : "granted";
}

function showBanner({ title, body }: SimulatorPush, onTap: () => void): void {
  const banner = document.createElement("div");
  banner.setAttribute("role", "alert");
  banner.style.cssText = `position: fixed; top: 8px; left: 0; right: 0; z-index: 9999; margin: auto;
    width: min(86%, 370px); padding: 12px 14px; border-radius: 18px; background: #fff; color: #111;
    box-shadow: 0 6px 24px #0005; font: 14px/1.35 system-ui, sans-serif; cursor: pointer`;
  banner.append(
    Object.assign(document.createElement("b"), { textContent: title }),
    Object.assign(document.createElement("div"), { textContent: body }),
  );
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

async function fetchPushes(): Promise<SimulatorPush[]> {
  const response = await fetch(`${simulatorUrl}/push?token=${getToken()}`);
  return response.json();
}

/** Shows what the simulator's push gateway received for this browser, as a system banner. */
export const fakePushService: PushService = {
  getPermission: async () => getPermission(),

  async requestPermission() {
    if (getPermission() === "undetermined") localStorage.removeItem(PERMISSION_KEY);
    return getPermission();
  },

  register: async () => (getPermission() === "granted" ? getToken() : null),

  onMessage(listener) {
    let lastSentAt = new Date().toISOString();
    const timer = setInterval(async () => {
      // While the browser is offline, pushes wait for a later poll.
      const pushes = await fetchPushes().catch(() => []);
      for (const push of pushes.filter(({ sentAt }) => sentAt > lastSentAt).reverse()) {
        lastSentAt = push.sentAt;
        listener({ data: push.data, isOpened: false });
        if (needsBanner(push.data))
          showBanner(push, () => listener({ data: push.data, isOpened: true }));
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
