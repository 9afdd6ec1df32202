import { calculateDistanceKm, SEARCH_RADIUS_KM } from "@/domain/geo";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getFirstName } from "@/domain/participants";
import type { ServerContext } from "@/functions/src/core/context";
import { listData, requireData } from "@/functions/src/core/documents";

import type { DevLogin, DevPanelState } from "../panel/DevPanelState";
import { readInbox } from "./inbox";

const SENT_CODE_COUNT = 3;

async function listSentCodes(): Promise<DevPanelState["sentCodes"]> {
  const codes = (await readInbox()).flatMap(
    ({ to, text }) => /\b\d{6}\b/.exec(text)?.map((code) => ({ to, code })) ?? [],
  );
  return codes.slice(0, SENT_CODE_COUNT);
}

export async function listOpenDates(context: ServerContext, userId: string): Promise<PlannedDate[]> {
  const dates = listData(await context.getCollection("dates").where("memberIds", "array-contains", userId).get());
  return dates.filter(({ deadlineAt }) => deadlineAt !== null).sort((left, right) => left.startAt - right.startAt);
}

async function listRegisteredLogins(context: ServerContext): Promise<DevLogin[]> {
  const userIds = listData(await context.getCollection("contacts").get()).flatMap(({ userId }) => userId ?? []);
  const snapshots = await Promise.all(userIds.map((userId) => context.getCollection("users").doc(userId).get()));
  return snapshots.map(requireData).map(({ id, email, phone }) => ({ userId: id, label: email ?? phone ?? id }));
}

async function listCounterpartLogins(
  context: ServerContext,
  userId: string,
  dates: PlannedDate[],
): Promise<DevLogin[]> {
  const requests = listData(
    await context.getCollection("dateRequests").where("memberIds", "array-contains", userId).get(),
  );
  const venues = await Promise.all(dates.map(({ venueId }) => context.getCollection("venues").doc(venueId).get()));
  return [
    ...requests.flatMap((request) => request.memberIds.map((id) => ({ userId: id, label: getFirstName(request, id) }))),
    ...venues.map(requireData).map(({ ownerId, name }) => ({ userId: ownerId, label: `${name} · Venue` })),
  ];
}

async function findUnseededCity(context: ServerContext, userId: string): Promise<string | null> {
  const profile = (await context.getCollection("profiles").doc(userId).get()).data();
  if (profile === undefined) {
    return null;
  }
  const venues = listData(await context.getCollection("venues").get());
  return venues.some((venue) => calculateDistanceKm(profile, venue) <= SEARCH_RADIUS_KM) ? null : profile.city;
}

export async function getDevPanelState(context: ServerContext, userId: string | undefined): Promise<DevPanelState> {
  const sentCodes = await listSentCodes();
  const registeredLogins = await listRegisteredLogins(context);
  if (userId === undefined) {
    return { sentCodes, relatedLogins: registeredLogins, unseededCity: null, hasConfirmedDate: false };
  }

  const dates = await listOpenDates(context, userId);
  return {
    sentCodes,
    relatedLogins: [...registeredLogins, ...(await listCounterpartLogins(context, userId, dates))],
    unseededCity: await findUnseededCity(context, userId),
    hasConfirmedDate: dates.some(({ status }) => status === "confirmed"),
  };
}
