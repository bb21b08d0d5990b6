import { act, screen, waitFor } from "@testing-library/react-native";

import { changeLanguage } from "@/context/preferences";
import { createHome, getFutureTime } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import { pressControl, renderApp } from "@/test/renderApp";

const NOTIFICATION = {
  id: "notification-1",
  type: "new_device",
  title: "New sign-in",
  body: "iPhone 13 signed in to your account.",
  route: "/about",
  createdAt: getFutureTime(-60),
  readAt: null,
};
const TAP = { data: { route: "/about" }, isOpened: true };

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /notifications", { items: [NOTIFICATION], nextCursor: null });
  fakeServer.respond("PUT /push-token", {});
});

it("opens the screen of the push that launched the app", async () => {
  const services = createFakeServices();
  services.push.emitMessage(TAP);

  await renderApp("/", services);

  expect(await screen.findByText("Privacy policy")).toBeOnTheScreen();
});

it.each([
  ["was not tapped", { ...TAP, isOpened: false }],
  ["names an outside address", { data: { route: "//example.com" }, isOpened: true }],
])("stays on Home for a push that %s", async (_description, message) => {
  const { push } = await renderApp();
  await screen.findByText("12,480");

  act(() => push.emitMessage(message));

  expect(screen.getByText("12,480")).toBeVisible();
});

it("gives the reason before the system prompt, then registers the token", async () => {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue("undetermined");
  services.push.register.mockResolvedValue("token-1");
  await renderApp("/", services);
  await screen.findByText("Stay up to date");
  expect(services.push.requestPermission).not.toHaveBeenCalled();

  await pressControl("Turn on notifications");

  await waitFor(() =>
    expect(fakeServer.listRequests("PUT /push-token")[0]?.body).toEqual({ token: "token-1" }),
  );
});

it("lists notifications and links to Settings while the permission is denied", async () => {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue("denied");

  await renderApp("/notifications", services);

  expect(await screen.findByText("New sign-in")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("opens a notification from the inbox and marks it read", async () => {
  await renderApp("/notifications");

  await pressControl(/^Unread, New sign-in/);

  expect(await screen.findByText("Privacy policy")).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeServer.listRequests("POST /notifications/read")[0]?.body).toEqual({
      notificationId: NOTIFICATION.id,
    }),
  );
});

it("marks the bell when the socket reports a notification", async () => {
  await renderApp();
  await screen.findByText("12,480");
  await waitFor(() => expect(fakeServer.sockets.of("/").sockets.size).toBe(1));
  fakeServer.respond("GET /home", createHome({ unreadNotificationCount: 1 }));

  fakeServer.sockets.emit("notification:new", { id: NOTIFICATION.id });

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});

it("tells the server when the language changes", async () => {
  await renderApp();
  await screen.findByText("12,480");

  await act(() => changeLanguage("tg"));

  await waitFor(() =>
    expect(fakeServer.listRequests("PATCH /profile").map(({ body }) => body)).toEqual([
      { language: "tg" },
    ]),
  );
});
