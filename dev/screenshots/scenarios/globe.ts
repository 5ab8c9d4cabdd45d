import type { Scenario } from "../scenario";

const ROUTES = ["AMS-LHR", "JHM-HNL", "SFO-HKG", "SIN-JFK", "SYD-SYD"];

export const routeLengths: Scenario = async (app, capture) => {
  for (const route of ROUTES) {
    await app.openFlight({ route });
    await capture(`globe-${route.toLowerCase()}`);
    await app.goBack();
  }
};

export const manyFlights: Scenario = async (app, capture) => {
  await app.runAction("addManyFlights");
  await capture("globe-many-flights");
};
