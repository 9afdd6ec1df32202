import type { ActionInput } from "@/domain/actions";
import type { Venue } from "@/domain/models/venue";
import { buildPlannedDate } from "@/test/builders/dates";
import { createUser, createVenue } from "@/test/factories/accounts";
import { buildPayOrderInput, createMenuItem } from "@/test/factories/orders";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import type { TestServer } from "@/test/support/TestServer";

/** Creates the checked-in `date-1` of `maya` and `theo`, which starts now, and Maya's unpaid cart of 2 items at 750. */
export async function createCheckout(server: TestServer, venueOverrides: Partial<Venue> = {}) {
  const [venue] = await Promise.all([
    createVenue(server, venueOverrides),
    createUser(server, { id: "maya" }),
    createUser(server, { id: "theo" }),
  ]);
  const plannedDate = buildPlannedDate({
    status: "checkedIn",
    startAt: server.clock.getCurrentTimeMs(),
    venueId: venue.id,
  });
  await server.getCollection("dates").doc(plannedDate.id).set(plannedDate);
  const menuItem = await createMenuItem(server, venue);
  const input = buildPayOrderInput(plannedDate.id, [[menuItem, 2]]);

  return {
    venue,
    menuItem,
    orderId: input.orderId,
    payOrder: (overrides: Partial<ActionInput<"payOrder">> = {}, userId = "maya") =>
      runAction(server, userId, "payOrder", { ...input, ...overrides }),
    getOrder: () => getDocument(server, "orders", input.orderId),
  };
}
