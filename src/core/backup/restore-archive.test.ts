import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { deleteFlight } from "@/core/flights/delete-flight";
import { getFlight, listFlights } from "@/core/flights/read-flights";
import { stopRecording } from "@/core/recording/phone-recording";
import { getEntitlement } from "@/core/settings/entitlement";
import { getSettings, updateSettings } from "@/core/settings/settings";
import { deleteAllData } from "@/core/storage/delete-all-data";
import { updateFlightRecord } from "@/db/queries/flights";
import { upsertEntitlement } from "@/db/queries/settings";
import { addSampleFlight } from "@dev/sample-flights";
import {
  addPublicPath,
  createFilledPhone,
  createOtherPhone,
  dumpPhone,
  editJsonEntry,
  restoreArchiveBytes,
  saveArchiveBytes,
} from "@test/archives";
import { dumpTables, failWrites } from "@test/failures";
import { createLeg, createRecordingFixture } from "@test/recording";
import { createTestServices } from "@test/services";

test("a new phone gets the same rows and files", async () => {
  const { services } = await createFilledPhone();
  const newPhone = await createTestServices();
  await restoreArchiveBytes(newPhone, await saveArchiveBytes(services));
  expect(await dumpPhone(newPhone)).toEqual(await dumpPhone(services));
});

test("a film that spans several chunks and contains zip signatures comes back intact", async () => {
  const { services, filmId } = await createFilledPhone();
  const film = Buffer.alloc(2_500_000, "PK\x07\x08PK\x03\x04film");
  services.fileStore.writeBytes(`films/${filmId}.mp4`, film);
  const archive = await saveArchiveBytes(services);
  deleteAllData(services);
  await restoreArchiveBytes(services, archive);
  expect(film.equals(await services.fileStore.readBytes(`films/${filmId}.mp4`))).toBe(true);
});

test("restoring onto the same data changes nothing", async () => {
  const { services } = await createFilledPhone();
  const expected = await dumpPhone(services);
  await restoreArchiveBytes(services, await saveArchiveBytes(services));
  expect(await dumpPhone(services)).toEqual(expected);
});

test("the phone's own flights stay beside the restored ones", async () => {
  const archive = await saveArchiveBytes((await createFilledPhone()).services);
  const { services } = await createOtherPhone();
  await restoreArchiveBytes(services, archive);
  expect(listFlights(services.database)).toHaveLength(3);
});

test("an edit made after the archive stays", async () => {
  const { services, flightId } = await createFilledPhone();
  const archive = await saveArchiveBytes(services);
  updateFlightRecord(services.database, flightId, { airline: "Condor" });
  await restoreArchiveBytes(services, archive);
  expect(getFlight(services.database, flightId).airline).toBe("Condor");
});

test("the phone's own settings stay", async () => {
  const { services } = await createFilledPhone();
  const archive = await saveArchiveBytes(services);
  updateSettings(services.database, { units: "km" });
  await restoreArchiveBytes(services, archive);
  expect(getSettings(services.database).units).toBe("km");
});

test("a deleted flight comes back with the film that included it", async () => {
  const { services, pathFlightId } = await createFilledPhone();
  const archive = await saveArchiveBytes(services);
  deleteFlight(services, pathFlightId);
  expect(await restoreArchiveBytes(services, archive)).toMatchObject({
    flightCount: 1,
    filmCount: 1,
  });
});

test("a stored flight gains the path that was saved on the other phone", async () => {
  const [oldPhone, newPhone] = [await createTestServices(), await createTestServices()];
  const flightId = addSampleFlight(oldPhone, { route: "LHR-AMS" });
  await restoreArchiveBytes(newPhone, await saveArchiveBytes(oldPhone));
  addPublicPath(oldPhone, flightId);
  await restoreArchiveBytes(newPhone, await saveArchiveBytes(oldPhone));
  expect(await dumpPhone(newPhone)).toEqual(await dumpPhone(oldPhone));
});

test("a stored flight gains the recording that was made on the other phone", async () => {
  const fixture = await createRecordingFixture();
  const newPhone = await createTestServices();
  await restoreArchiveBytes(newPhone, await saveArchiveBytes(fixture.services));
  await fixture.record(createLeg(0, 2000, 250));
  await restoreArchiveBytes(newPhone, await saveArchiveBytes(fixture.services));
  expect(getFlight(newPhone.database, fixture.flightId)).toEqual(fixture.getFlight());
});

test("a running recording is restored as stopped", async () => {
  const fixture = await createRecordingFixture();
  await fixture.start();
  await fixture.deliver(createLeg(0, 100, 250));
  const newPhone = await createTestServices();
  await restoreArchiveBytes(newPhone, await saveArchiveBytes(fixture.services));
  expect(dumpTables(newPhone.database).recordings).toMatchObject([{ state: "stopped" }]);
});

describe("a recording that was restored in mid-flight", () => {
  async function restoreInMidFlight() {
    const fixture = await createRecordingFixture();
    await fixture.start();
    await fixture.deliver(createLeg(0, 2000, 250));
    const midFlightArchive = await saveArchiveBytes(fixture.services);
    const newPhone = await createTestServices();
    await restoreArchiveBytes(newPhone, midFlightArchive);
    return { fixture, oldPhone: fixture.services, newPhone, midFlightArchive };
  }

  test.each([
    ["more points", createLeg(2005, 4000, 250, 501_250)],
    ["the same points", []],
  ])("is completed by an archive in which it has ended with %s", async (_name, laterFixes) => {
    const { fixture, oldPhone, newPhone } = await restoreInMidFlight();
    await fixture.deliver(laterFixes);
    await stopRecording(oldPhone);
    await restoreArchiveBytes(newPhone, await saveArchiveBytes(oldPhone));
    expect(await dumpPhone(newPhone)).toEqual(await dumpPhone(oldPhone));
  });

  test("is extended by an archive in which it still runs", async () => {
    const { fixture, oldPhone, newPhone } = await restoreInMidFlight();
    await fixture.deliver(createLeg(2005, 4000, 250, 501_250));
    await restoreArchiveBytes(newPhone, await saveArchiveBytes(oldPhone));
    expect(dumpTables(newPhone.database).route_points).toHaveLength(801);
  });

  test("is not shortened by an earlier archive", async () => {
    const { fixture, oldPhone, newPhone, midFlightArchive } = await restoreInMidFlight();
    await fixture.deliver(createLeg(2005, 4000, 250, 501_250));
    await restoreArchiveBytes(newPhone, await saveArchiveBytes(oldPhone));
    await restoreArchiveBytes(newPhone, midFlightArchive);
    expect(dumpTables(newPhone.database).route_points).toHaveLength(801);
  });

  test("keeps its points if the later archive cannot be written", async () => {
    const { oldPhone, newPhone } = await restoreInMidFlight();
    await stopRecording(oldPhone);
    const expected = await dumpPhone(newPhone);
    failWrites(newPhone.database, "INSERT", "route_points");
    await expect(restoreArchiveBytes(newPhone, await saveArchiveBytes(oldPhone))).rejects.toThrow();
    expect(await dumpPhone(newPhone)).toEqual(expected);
  });

  test("does not stop the original when it is restored back", async () => {
    const { fixture, oldPhone, newPhone } = await restoreInMidFlight();
    await restoreArchiveBytes(oldPhone, await saveArchiveBytes(newPhone));
    expect(fixture.listRecordings()).toMatchObject([{ state: "recording" }]);
  });
});

test("an archive with deflated entries restores whole", async () => {
  const { services } = await createFilledPhone();
  const newPhone = await createTestServices();
  await restoreArchiveBytes(newPhone, zipSync(unzipSync(await saveArchiveBytes(services))));
  expect(await dumpPhone(newPhone)).toEqual(await dumpPhone(services));
});

test.each([
  { stored: 4, archived: 1, expected: 4 },
  { stored: 1, archived: 3, expected: 3 },
  { stored: 0, archived: 99, expected: 5 },
])("freeUsed=$stored with $archived archived becomes $expected", async (values) => {
  const services = await createTestServices();
  upsertEntitlement(services.database, { freeUsed: values.stored, freeTotal: 5 });
  const archive = await saveArchiveBytes(services);
  await restoreArchiveBytes(
    services,
    editJsonEntry(archive, "manifest.json", { freeUsed: values.archived }),
  );
  expect(getEntitlement(services.database).freeUsed).toBe(values.expected);
});

test("a restored file never replaces a stored one of the same name", async () => {
  const { services: oldPhone, photoId } = await createFilledPhone();
  const { services, files } = await createOtherPhone();
  const storedPhoto = Uint8Array.of(9);
  files.set(`photos/${photoId}.jpg`, storedPhoto);
  await restoreArchiveBytes(services, await saveArchiveBytes(oldPhone));
  expect(files.get(`photos/${photoId}.jpg`)).toBe(storedPhoto);
});
