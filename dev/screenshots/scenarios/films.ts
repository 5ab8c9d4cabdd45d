import type { AppPage } from "../../tools/app-page";
import {
  dragJourneyLeg,
  openComposer,
  seekFilm,
  TRANSATLANTIC_FLIGHT,
} from "../../tools/film-screens";
import type { Scenario } from "../scenario";

function scrollToSection(app: AppPage, name: string): Promise<void> {
  const heading = app.page.getByRole("heading", { name, exact: true });
  return heading.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

export const composer: Scenario = async (app, capture) => {
  await openComposer(app, await app.openFlight(TRANSATLANTIC_FLIGHT));
  await capture("film-composer-no-photos");
  await app.setCondition("photoPicker", "damaged");
  await app.pressButton(/Add photos/);
  await app.page.getByRole("radio", { name: "30 s" }).click();
  await app.page.getByText("the film skips it").scrollIntoViewIfNeeded();
  await capture("film-composer-damaged-photo");
};

export const composerCredits: Scenario = async (app, capture) => {
  await openComposer(app, await app.openFlight(TRANSATLANTIC_FLIGHT));
  await seekFilm(app, 0.98);
  await capture("film-composer-credits", { isMain: true });
};

export const rendering: Scenario = async (app, capture) => {
  const flightId = await app.openFlight(TRANSATLANTIC_FLIGHT);
  await app.runAction("addPhotos", flightId);
  await openComposer(app, flightId);
  await capture("film-composer", { isMain: true });
  await app.setCondition("encoder", "stalled");
  await app.pressButton("Render");
  await app.page.getByText("42%").waitFor();
  await capture("film-rendering", { isMain: true });
  await app.goBack();
  await capture("film-rendering-stop-question");
  await app.answerDialog("Keep rendering");
  await app.pressButton("Cancel");
  await app.setCondition("freeSpace", "low");
  await app.pressButton("Render");
  await capture("film-not-enough-space", { isMain: true });
  await app.goBack();
  await scrollToSection(app, "Films");
  await capture("flight-detail-failed-film");
};

export const player: Scenario = async (app, capture) => {
  const flightId = await app.openFlight(TRANSATLANTIC_FLIGHT);
  await app.runAction("addPhotos", flightId);
  const returnId = await app.addFlight({ route: "JFK-LHR", departure: "2025-03-09T19:30" });
  await app.runAction("addFilm", [flightId, returnId]);
  const filmId = await app.runAction<string>("addFilm", [flightId]);
  await scrollToSection(app, "Photos");
  await capture("flight-detail-films-and-photos");
  await app.pressButton("Play film, 15 seconds");
  await app.pressButton("Pause");
  await seekFilm(app, 0.45);
  await capture("film-player", { isMain: true });
  await seekFilm(app, 0.98);
  await capture("film-player-closing", { isMain: true });
  await app.setCondition("photoLibrary", "denied");
  await app.pressButton("Save to Photos");
  await capture("film-player-photos-denied");
  await app.answerDialog("Not now");
  await app.pressButton("Delete");
  await capture("film-delete-question");
  await app.answerDialog("Delete");
  await app.navigate(`/films/${filmId}`);
  await capture("film-not-found");
};

export const photos: Scenario = async (app, capture) => {
  await app.openFlight(TRANSATLANTIC_FLIGHT);
  await app.setCondition("photoPicker", "corrupt");
  await scrollToSection(app, "Photos");
  await app.pressButton(/Add photos/);
  await app.page.getByText("1 photo was skipped").waitFor();
  await capture("photos-skipped");
  await app.answerDialog("OK");
  await app.setCondition("photoPicker", "damaged");
  await app.pressButton("Add photos");
  await app.pressButton("Photo 1 of 7");
  await capture("photo-viewer", { isMain: true });
  await app.pressButton("Remove photo");
  await capture("photo-remove-question");
  await app.answerDialog("Cancel");
  await app.goBack();
  await app.pressButton("Photo 5 of 7");
  await capture("photo-viewer-damaged");
};

export const journey: Scenario = async (app, capture) => {
  await app.pressButton("Journey");
  await capture("journey-empty");
  await app.runAction("addSampleFlights");
  await capture("journey-nothing-chosen");
  for (const name of ["London to Frankfurt", "New York to London", "Frankfurt to New York"]) {
    await app.page.getByRole("checkbox", { name }).click();
  }
  await capture("journey", { isMain: true });
  await app.page.getByRole("radio", { name: "Set order" }).click();
  await capture("journey-order", { isMain: true });
  await dragJourneyLeg(app, 2, 0);
  await capture("journey-reordered");
  await app.pressButton("Continue");
  await app.page.getByRole("slider").waitFor();
  await capture("journey-film-composer", { isMain: true });
};

export const longJourney: Scenario = async (app, capture) => {
  const flightIds = [];
  for (let day = 1; day <= 22; day++) {
    const route = ["FRA-JFK", "JFK-MEX", "MEX-LIS", "LIS-FRA"][day % 4];
    flightIds.push(await app.addFlight({ route, departure: Date.UTC(2025, 4, day, 12) }));
  }
  await app.navigate(`/journey?flightIds=${flightIds.slice(0, 20).join(",")}`);
  await app.page.getByRole("radio", { name: "Choose flights" }).click();
  await capture("journey-limit", { isMain: true });
  await app.page.getByRole("textbox").fill("atlantis");
  await capture("journey-search-no-match");
};

export const failures: Scenario = async (app, capture) => {
  const flightId = await app.openFlight(TRANSATLANTIC_FLIGHT);
  await app.page.route(
    /DMSerifDisplay_400Regular_Italic/,
    (route) => route.fulfill({ body: "damaged" }),
    { times: 1 },
  );
  await app.pressButton("Make Film");
  await app.page.getByText("The preview couldn’t load").waitFor();
  await capture("film-composer-no-preview");
  await app.setCondition("encoder", "failing");
  await app.pressButton("Render");
  await capture("film-render-failed");
  await app.goBack();

  const filmId = await app.runAction<string>("addFilm", [flightId]);
  await app.page.evaluate(
    (path) => overwing.services.fileStore.writeBytes(path, new Uint8Array(16)),
    `films/${filmId}.mp4`,
  );
  // expo-video's web player does not handle the rejection of play() on a damaged file.
  await app.page.evaluate(() =>
    addEventListener("unhandledrejection", (event) => {
      if (event.reason?.name === "NotSupportedError") event.preventDefault();
    }),
  );
  await app.navigate(`/films/${filmId}`);
  await app.page.getByText("can’t be played").waitFor();
  await capture("film-player-damaged");
  await app.goBack();
  await app.goBack();
  await capture("flights-film-thumbnail", { isMain: true });
};
