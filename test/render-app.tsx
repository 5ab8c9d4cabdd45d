import { act, fireEvent, renderRouter, screen, waitFor, within } from "expo-router/testing-library";

import { AppProviders } from "@/components/navigation/app-providers";
import type { Services } from "@/services/services";
import { FakeDialogHost } from "@dev/fakes/dialog-host";

/** Renders the real routes at `initialUrl` and waits for the launch. Turns on fake timers. */
export async function renderApp(services: Services, initialUrl = "/") {
  const result = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        {children}
        <FakeDialogHost />
      </AppProviders>
    ),
  });
  await waitFor(() => expect(screen.UNSAFE_root.findAllByType("Text")).not.toHaveLength(0));
  return result;
}

/** Also flushes the asynchronous work that the presses start. */
export function pressElement(element, pressCount = 1) {
  return act(async () => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(element);
  });
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole("button", { name }));
}

export async function answerDialog(name: string) {
  await pressElement(within(await screen.findByTestId("dialog")).getByRole("button", { name }));
}
