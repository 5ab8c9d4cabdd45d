import { act, screen, waitFor } from "expo-router/testing-library";

import { getFlight } from "@/core/flights/read-flights";
import { getSettings, updateSettings } from "@/core/settings/settings";
import { MINUTE_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import { runAction } from "@dev/fakes/controls";
import { notificationCondition } from "@dev/fakes/notifications";
import { DURATION_MIN, LABRADOR_SEA, setUpFollowing } from "@test/following";
import { answerDialog, pressButton, renderApp } from "@test/render-app";

async function openAppAt(minute: number, { lockScreenEnabled = true, path = null } = {}) {
  const openSystemSettings = jest.fn();
  const context = await setUpFollowing({}, { openSystemSettings });
  updateSettings(context.database, { lockScreenEnabled });
  context.setClock(minute);
  await renderApp(context.services, path ?? `/flights/${context.flightId}`);
  return { ...context, openSystemSettings };
}

test("the home row of a flight in the air shows its time left and its label", async () => {
  await openAppAt(300, { path: "/" });
  expect(await screen.findByText("Lands in 3h 50m")).toBeOnTheScreen();
  expect(screen.getByText("Estimated")).toBeOnTheScreen();
});

test("a status makes Flight detail show a Live position", async () => {
  const { services, flightId } = await openAppAt(300);
  await act(async () => runAction("emitStatus", services, { flightId, ...LABRADOR_SEA }));
  expect(await screen.findByText("Live")).toBeOnTheScreen();
  expect(screen.getByText("Over the Labrador Sea")).toBeOnTheScreen();
});

test.each([
  ["Flight detail", null],
  ["Flights", "/"],
])("%s shows the arrival time that a status reports", async (_screenName, path) => {
  const { services, flightId } = await openAppAt(300, { path });
  const { schedArr } = getFlight(services.database, flightId);
  const arrivalAt = toIsoInstant(Date.parse(schedArr) + 25 * MINUTE_MS);
  await act(async () => runAction("emitStatus", services, { flightId, arrivalAt }));
  expect(await screen.findByText(/14:10/)).toBeOnTheScreen();
});

test("Follow offers to switch the setting on, then shows the flight", async () => {
  const { listActivities } = await openAppAt(300, { lockScreenEnabled: false });
  await pressButton(/Follow on Lock Screen/);
  await answerDialog("Turn on");
  await screen.findByText("On your Lock Screen");
  await waitFor(async () => expect(await listActivities()).toHaveLength(1));
});

test("declining that offer leaves the setting off", async () => {
  const { database } = await openAppAt(300, { lockScreenEnabled: false });
  await pressButton(/Follow on Lock Screen/);
  await answerDialog("Cancel");
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  expect(getSettings(database).lockScreenEnabled).toBe(false);
});

test("a past flight offers no following", async () => {
  await openAppAt(DURATION_MIN + 30);
  expect(screen.queryByText(/Lock Screen/)).toBeNull();
});

test("the open app starts the activity when the window opens", async () => {
  const { setClock, listActivities } = await openAppAt(-31);
  setClock(-30);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  expect(await listActivities()).toHaveLength(1);
});

test("a late tap on the reminder opens the flight and follows it", async () => {
  const { services } = await openAppAt(90, { path: "/settings" });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  await act(async () => runAction("tapReminder", services));
  expect(await screen.findByText("On your Lock Screen")).toBeOnTheScreen();
});

test("a tap that launches the app opens its flight", async () => {
  const { services, flightId } = await setUpFollowing();
  jest.spyOn(services.notifications, "onTap").mockImplementation((listener) => {
    listener({ flightId, isReminder: false });
    return () => {};
  });
  await renderApp(services);
  await waitFor(() => expect(screen).toHavePathname(`/flights/${flightId}`));
});

test("denied notifications are explained, with a link to the system settings", async () => {
  notificationCondition.set("denied");
  const { openSystemSettings } = await openAppAt(-600, { path: "/settings" });
  await screen.findByText("Notifications are off");
  await pressButton("Open Settings");
  await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
});
