import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from "firebase/firestore";

import { buildOrder } from "../builders/orders";
import { createUser, createVenue } from "../factories/accounts";
import { setUpTestServer } from "../support/setUpTestServer";
import { setUpRulesClients } from "./setUpRulesClients";

const server = setUpTestServer({ isSharedByTests: true });
const connectAsUser = setUpRulesClients(server.projectId);
const VISIBLE_STATUSES = ["paid", "served", "refunded"] as const;
const HIDDEN_STATUSES = ["pending", "failed"] as const;

const connectAsOwner = () => connectAsUser("owner", "venue");

// Each order's id is its status.
beforeAll(async () => {
  await Promise.all([
    createUser(server, { id: "maya" }),
    createUser(server, { id: "theo" }),
    createVenue(server, { id: "marlowes", ownerId: "owner" }),
    createVenue(server, { ownerId: "other-owner" }),
  ]);
  for (const status of [...VISIBLE_STATUSES, ...HIDDEN_STATUSES]) {
    const order = buildOrder({ id: status, status, userId: "maya", venueId: "marlowes" });
    await server.getCollection("orders").doc(order.id).set(order);
  }
});

describe("orders", () => {
  it("allows the member who ordered to read, and not the other member", async () => {
    await assertSucceeds(getDoc(doc(connectAsUser("maya"), "orders/failed")));
    await assertFails(getDoc(doc(connectAsUser("theo"), "orders/failed")));
  });

  it.each(VISIBLE_STATUSES)("allows the venue, and no other, to read a %s order", async (status) => {
    await assertSucceeds(getDoc(doc(connectAsOwner(), "orders", status)));
    await assertFails(getDoc(doc(connectAsUser("other-owner", "venue"), "orders", status)));
  });

  it.each(HIDDEN_STATUSES)("denies the venue a %s order", async (status) => {
    await assertFails(getDoc(doc(connectAsOwner(), "orders", status)));
  });

  it("allows the venue's query only with a status filter", async () => {
    const venueOrders = query(collection(connectAsOwner(), "orders"), where("venueId", "==", "marlowes"));

    await assertSucceeds(getDocs(query(venueOrders, where("status", "in", VISIBLE_STATUSES))));
    await assertFails(getDocs(venueOrders));
  });

  it("denies a member creating an order", async () => {
    const order = buildOrder({ id: "forged", userId: "maya", venueId: "marlowes" });

    await assertFails(setDoc(doc(connectAsUser("maya"), "orders/forged"), order));
  });

  it("denies the member and the venue changing a status", async () => {
    await assertFails(updateDoc(doc(connectAsUser("maya"), "orders/pending"), { status: "paid" }));
    await assertFails(updateDoc(doc(connectAsOwner(), "orders/paid"), { status: "served" }));
  });
});
