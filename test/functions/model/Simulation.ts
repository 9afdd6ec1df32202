import type { DocumentData } from "firebase-admin/firestore";

import type { Tier } from "@/domain/models/plan";
import type { EpochMs } from "@/domain/time";
import { createMember, createVenue } from "@/test/factories/accounts";
import { createMenuItem } from "@/test/factories/orders";
import { createReviewer } from "@/test/factories/partners";
import { createFakePayments, type FakeCharge } from "@/test/fakes/createFakePayments";
import { readAllDocuments } from "@/test/support/documentTracking";
import type { TestServer } from "@/test/support/TestServer";

export const TIERS_BY_MEMBER_ID: Record<string, Tier> = {
  ana: "free",
  ben: "free",
  cleo: "plus",
  dev: "pro",
  eli: "pro",
  fay: "pro",
  gus: "pro",
};
export const MEMBER_IDS = Object.keys(TIERS_BY_MEMBER_ID);
/** Each is also the id of the venue's owner and of its only menu item. */
export const VENUE_IDS = ["bistro", "cellar"];
export const REVIEWER_ID = "reviewer";
export const MENU_ITEM_PRICE_MINOR = 750;

/** What the test expects from the calls that succeeded, kept apart from the server's own records. */
export interface Model {
  blocks: { blockerId: string; blockedId: string }[];
  /** The pairs that have completed a date since their last block. */
  metPairIds: Set<string>;
  completedDateIds: Set<string>;
  openerUses: { userId: string; usedAt: EpochMs }[];
}

export interface Simulation {
  server: TestServer;
  /** The payment vendor's records, by idempotency key. */
  charges: Map<string, FakeCharge>;
  /** A copy of the database. Each step rereads only the documents that it wrote. */
  documentsByPath: Map<string, DocumentData>;
  model: Model;
}

export async function createSimulation(emptyServer: TestServer): Promise<Simulation> {
  const charges = new Map<string, FakeCharge>();
  const server = { ...emptyServer, payments: createFakePayments(charges) };

  await createReviewer(server, { userId: REVIEWER_ID });
  for (const [userId, tier] of Object.entries(TIERS_BY_MEMBER_ID)) {
    await createMember(server, { userId });
    await server.getCollection("plans").doc(userId).set({ userId, tier, period: null, expiresAt: null });
  }
  for (const id of VENUE_IDS) {
    const venue = await createVenue(server, { id, ownerId: id });
    await createMenuItem(server, venue, { id, priceMinor: MENU_ITEM_PRICE_MINOR });
  }
  const model: Model = { blocks: [], metPairIds: new Set(), completedDateIds: new Set(), openerUses: [] };
  return { server, charges, model, documentsByPath: await readAllDocuments(server.firestore) };
}
