import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from "firebase/firestore";

import type { Role } from "@/domain/models/user";

import { buildMenuItem } from "../builders/orders";
import { createUser, createVenue } from "../factories/accounts";
import { setUpTestServer } from "../support/setUpTestServer";
import { setUpRulesClients } from "./setUpRulesClients";

const server = setUpTestServer();
const connectAsUser = setUpRulesClients(server.projectId);

function getItemRef(userId: string | null, role: Role = "venue") {
  return doc(connectAsUser(userId, role), "menuItems/house-red");
}

function createItem(userId: string, role: Role = "venue") {
  return setDoc(doc(connectAsUser(userId, role), "menuItems/olives"), buildMenuItem("olives", "marlowes"));
}

beforeEach(() =>
  Promise.all([
    createUser(server, { id: "maya" }),
    createVenue(server, { id: "marlowes", ownerId: "owner" }),
    createVenue(server, { id: "other-venue", ownerId: "other-owner" }),
    server.getCollection("menuItems").doc("house-red").set(buildMenuItem("house-red", "marlowes")),
  ]),
);

describe("menuItems", () => {
  it("allows only the venue's owner to create an item", async () => {
    await assertFails(createItem("other-owner"));
    await assertFails(createItem("maya", "member"));
    await assertSucceeds(createItem("owner"));
  });

  it("allows only the venue's owner to mark an item sold out", async () => {
    await assertFails(updateDoc(getItemRef("other-owner"), { available: false }));
    await assertSucceeds(updateDoc(getItemRef("owner"), { available: false }));
  });

  it("allows only the venue's owner to delete an item", async () => {
    await assertFails(deleteDoc(getItemRef("other-owner")));
    await assertSucceeds(deleteDoc(getItemRef("owner")));
  });

  it.each(["owner", "other-owner"])("denies %s moving an item to another venue", async (userId) => {
    await assertFails(updateDoc(getItemRef(userId), { venueId: "other-venue" }));
  });

  it.each([
    ["priceMinor", 1, 0],
    ["priceMinor", 750, -750],
    ["priceMinor", 12, 12.5],
    ["priceMinor", 1_000_000_000, 1_000_000_001],
    ["currency", "GBP", "EUR"],
    ["name", "Red", ""],
  ])("allows %s=%j and denies %j", async (fieldName, validValue, invalidValue) => {
    await assertSucceeds(updateDoc(getItemRef("owner"), { [fieldName]: validValue }));
    await assertFails(updateDoc(getItemRef("owner"), { [fieldName]: invalidValue }));
  });

  it.each([
    ["section", 40],
    ["name", 60],
    ["description", 120],
  ])("limits %s to %i characters", async (fieldName, maxLength) => {
    await assertSucceeds(updateDoc(getItemRef("owner"), { [fieldName]: "a".repeat(maxLength) }));
    await assertFails(updateDoc(getItemRef("owner"), { [fieldName]: "a".repeat(maxLength + 1) }));
  });

  it("allows a member, and no signed-out client, to read a listed venue's item", async () => {
    await assertSucceeds(getDoc(getItemRef("maya", "member")));
    await assertFails(getDoc(getItemRef(null)));
  });

  it("allows only the owner to read an unlisted venue's item", async () => {
    await server.getCollection("venues").doc("marlowes").update({ isListed: false });

    await assertSucceeds(getDoc(getItemRef("owner")));
    await assertFails(getDoc(getItemRef("maya", "member")));
  });
});
