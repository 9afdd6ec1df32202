import { expireHold } from "../booking/expireHold";
import { markNoShow } from "../checkIn/markNoShow";
import type { ServerContext } from "../core/context";
import { completeDueDate } from "../feedback/completeDueDate";

/** Selects the transition for the date's status. Each transition rechecks the status in its own transaction. */
export async function processDateDeadline(context: ServerContext, dateId: string): Promise<void> {
  const status = (await context.getCollection("dates").doc(dateId).get()).data()?.status;
  if (status === "held") {
    await expireHold(context, dateId);
  } else if (status === "confirmed") {
    await markNoShow(context, dateId);
  } else if (status === "checkedIn") {
    await completeDueDate(context, dateId);
  }
}
