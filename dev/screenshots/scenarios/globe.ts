import type { Scenario } from "../scenario";

const ROUTES = ["AMS-LHR", "JHM-HNL", "SFO-HKG", "SIN-JFK", "SYD-SYD"];
/** The route texture is drawn in batches, and the page gives no sign when it is done. */
const ROUTE_TEXTURE_DELAY_MS = 5000;

export const routeLengths: Scenario = async (app, capture) => {
  for (const route of ROUTES) {
    await app.openFlight({ route });
    await capture(`globe-${route.toLowerCase()}`);
    await app.goBack();
  }
};

export const manyFlights: Scenario = async (app, capture) => {
  await app.runAction("addManyFlights");
  await app.page.waitForTimeout(ROUTE_TEXTURE_DELAY_MS);
  await capture("globe-many-flights");
};
