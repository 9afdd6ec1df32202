// The benchmarks run this file with Jest, which is the only place where the screens render outside a phone or browser.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { signInScreens } from "@/app/auth/authScreens";
import { navigationRef } from "@/app/navigation/navigationRef";
import type { Routes } from "@/app/navigation/routes";
import { SCREENS_BY_STAGE } from "@/app/navigation/screensByStage";
import type { CollectionName } from "@/domain/collections";
import { createFakeBackend } from "@/test/fakes/createFakeBackend";

import { advanceTime, openScreen, renderApp } from "../support/renderApp";
import type { RecordedQuery, RecorderInput, Recording, Visit, VisitRequests } from "./Recording";

// Longer than a stack transition or a debounce delay.
const SETTLE_TIME_MS = 1000;

const directory = String(process.env.RECORDING_DIRECTORY);
const { nowMs, documents, visits } = JSON.parse(readFileSync(`${directory}/input.json`, "utf8")) as RecorderInput;

const backend = createFakeBackend();
for (const [path, fields] of documents) {
  const [collection, documentId] = path.split("/") as [CollectionName, string];
  backend.setDocument(collection, documentId, fields);
}
// Writes are dropped, so that every visit sees the same data.
jest.spyOn(backend, "saveDocument").mockResolvedValue();

const spies = {
  documents: jest.spyOn(backend, "subscribeToDocument"),
  queries: jest.spyOn(backend, "subscribeToQuery"),
  actions: jest.spyOn(backend, "callFunction"),
  photos: jest.spyOn(backend, "getPhotoSource"),
};
const querySpies = readdirSync("services/queries").flatMap((fileName) => {
  const queryModule = jest.requireActual<Record<string, () => unknown>>(`@/services/queries/${fileName}`);
  const builderNames = Object.keys(queryModule).filter((name) => /^build\w+Query$/.test(name));
  return builderNames.map((name) => ({ name, spy: jest.spyOn(queryModule, name) }));
});
const unvisitedNames = new Set([
  ...[signInScreens, ...Object.values(SCREENS_BY_STAGE)].flatMap((screens) => Object.keys(screens)),
  ...querySpies.map(({ name }) => name),
]);
const recordedVisits: VisitRequests[] = [];

/** The Firestore SDK shares one listener between equal queries, and the image cache one request between equal photos. */
function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

function clearRequests() {
  Object.values(spies).forEach((spy) => spy.mockClear());
}

function recordRequests(visit: Visit) {
  unvisitedNames.delete(String(navigationRef.getRootState()?.routes.at(-1)?.name));
  querySpies.filter(({ spy }) => spy.mock.calls.length > 0).forEach(({ name }) => unvisitedNames.delete(name));
  recordedVisits[visits.indexOf(visit)] = {
    ...visit,
    documents: removeDuplicates(spies.documents.mock.calls.map(([collection, documentId]) => [collection, documentId])),
    queries: removeDuplicates(spies.queries.mock.calls.map(([spec]) => spec as RecordedQuery)),
    actions: spies.actions.mock.calls.map(([, payload]) => payload as VisitRequests["actions"][number]),
    photos: removeDuplicates(spies.photos.mock.calls.map(([locator]) => locator)),
  };
}

async function launchApp(userId: string | null) {
  jest.setSystemTime(nowMs);
  backend.setUserId(userId);
  await renderApp(backend);
}

const routeVisits = visits.filter(({ route }) => route !== undefined);

// A tab stays mounted once it has been opened, so each needs a launch of its own.
it.each(visits.filter(({ route }) => route === undefined))("records $label", async (visit) => {
  await launchApp(visit.userId);
  for (const tabLabel of visit.tabLabels ?? []) {
    clearRequests();
    await fireEventAsync.press(screen.getByRole("tab", { name: new RegExp(`^${tabLabel}`) }));
    await advanceTime(SETTLE_TIME_MS);
  }
  recordRequests(visit);
});

it.each([...new Set(routeVisits.map(({ userId }) => userId))])("records the routes of userId=%s", async (userId) => {
  await launchApp(userId);
  for (const visit of routeVisits.filter((routeVisit) => routeVisit.userId === userId)) {
    clearRequests();
    await openScreen(...(visit.route as [keyof Routes]));
    recordRequests(visit);
    await act(async () => navigationRef.goBack());
    await advanceTime(SETTLE_TIME_MS);
  }
});

afterAll(() => {
  const recording: Recording = { visits: recordedVisits, unvisitedNames: [...unvisitedNames] };
  writeFileSync(`${directory}/recording.json`, JSON.stringify(recording));
});
