import { screen, waitFor } from "expo-router/testing-library";

import { photoPickerCondition } from "@dev/fakes/film-services";
import { addSampleFlight } from "@dev/sample-flights";
import { answerDialog, pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";
import { addStoredPhoto, listStoredFiles } from "@test/stored-media";

async function openFlight(photoCount: number) {
  const services = await createTestServices();
  const flightId = addSampleFlight(services);
  const photoIds = Array.from({ length: photoCount }, () => addStoredPhoto(services, flightId));
  await renderApp(services, `/flights/${flightId}`);
  return { services, flightId, photoIds };
}

test("added photos appear on the flight", async () => {
  await openFlight(0);
  await pressButton(/Add photos/);
  expect(await screen.findByRole("button", { name: "Photo 4 of 4" })).toBeOnTheScreen();
});

test("a corrupt photo is skipped with a notice", async () => {
  await openFlight(0);
  photoPickerCondition.set("corrupt");
  await pressButton(/Add photos/);
  expect(await screen.findByText("1 photo was skipped")).toBeOnTheScreen();
  await answerDialog("OK");
  expect(await screen.findByRole("button", { name: "Photo 3 of 3" })).toBeOnTheScreen();
});

test("the viewer removes the photo that it shows", async () => {
  const { services, photoIds } = await openFlight(2);
  await pressButton("Photo 2 of 2");
  await pressButton("Remove photo");
  await answerDialog("Remove");
  await waitFor(() => expect(listStoredFiles(services)).toEqual([`photos/${photoIds[0]}.jpg`]));
});

test("removing the last photo returns to the flight", async () => {
  const { flightId } = await openFlight(1);
  await pressButton("Photo 1 of 1");
  await pressButton("Remove photo");
  await answerDialog("Remove");
  await waitFor(() => expect(screen).toHavePathname(`/flights/${flightId}`));
});

test("the viewer explains a photo whose file is missing", async () => {
  const { services } = await openFlight(1);
  services.fileStore.remove("photos");
  await pressButton("Photo 1 of 1");
  expect(await screen.findByText("This photo can’t be opened")).toBeOnTheScreen();
});
