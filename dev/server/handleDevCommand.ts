import { getNoShowTime } from "@/domain/dateRules";
import { MINUTE_MS } from "@/domain/time";
import type { ServerContext } from "@/functions/src/core/context";
import { requireData } from "@/functions/src/core/documents";

import type { DevCommand, DevPanelState } from "../panel/DevPanelState";
import { createSeedServer } from "../seed/createSeedServer";
import { seedMembers } from "../seed/seedMembers";
import { seedVenues } from "../seed/seedVenues";
import { getDevPanelState, listOpenDates } from "./getDevPanelState";

async function seedMemberCity(context: ServerContext, userId: string): Promise<void> {
  const { cityId, city, countryCode, timeZone, lat, lng } = requireData(
    await context.getCollection("profiles").doc(userId).get(),
  );
  const server = createSeedServer(context, { cityId, city, countryCode, timeZone, lat, lng });
  await seedMembers(server);
  await seedVenues(server);
  // Ends the wait that follows an empty search, so that the next scheduled run delivers.
  await context.getCollection("matchStates").doc(userId).update({ searchRetryAt: null, deliveryDueAt: 0 });
}

/** Moves the start of the member's next confirmed date to the current minute. Its slot stays where it was. */
async function startDateNow(context: ServerContext, userId: string): Promise<void> {
  const date = (await listOpenDates(context, userId)).find(({ status }) => status === "confirmed");
  if (date !== undefined) {
    const startAt = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    await context
      .getCollection("dates")
      .doc(date.id)
      .update({ startAt, reminderAt: null, deadlineAt: getNoShowTime({ startAt }) });
  }
}

export async function handleDevCommand(
  context: ServerContext,
  userId: string | undefined,
  command: DevCommand,
): Promise<DevPanelState> {
  if (userId !== undefined && command === "seedCity") {
    await seedMemberCity(context, userId);
  }
  if (userId !== undefined && command === "startDateNow") {
    await startDateNow(context, userId);
  }
  return getDevPanelState(context, userId);
}
