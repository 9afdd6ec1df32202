import { readFileSync } from "node:fs";

import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import type { AccountStatus } from "@/domain/models/user";

import { buildVenue } from "../builders/accounts";
import {
  type Caller,
  CALLERS,
  createAccessFixture,
  INACTIVE_STATUSES,
  ROLES_BY_CALLER,
} from "../functions/access/createAccessFixture";
import { type Checkpoint, createCheckpoint } from "../functions/access/createCheckpoint";
import { listDocuments } from "../support/documents";
import { runAction } from "../support/runAction";
import { setUpTestServer } from "../support/setUpTestServer";
import { ACCESS_MATRIX, CONVERSATION_ID, type Filters, type Operation, OPERATIONS, type Row } from "./accessMatrix";
import { setUpRulesClients } from "./setUpRulesClients";

const server = setUpTestServer({ isSharedByTests: true });
const connectAsUser = setUpRulesClients(server.projectId);
/** Each client keeps the token that it got while its account was active. Null is signed out. */
const clients: { caller: Caller | null; firestore: Firestore }[] = [];
let checkpoint: Checkpoint;
let conversationId: string;

beforeAll(async () => {
  await createAccessFixture(server);
  await server.getCollection("coaches").doc("otherCoach").update({ isListed: false });
  await server.firestore.doc("venues/unlisted").set(buildVenue("unlisted", "venue", { isListed: false }));
  conversationId = String((await listDocuments(server, "conversations"))[0]?.id);
  checkpoint = await createCheckpoint(server);

  clients.push({ caller: null, firestore: connectAsUser(null) });
  clients.push(...CALLERS.map((caller) => ({ caller, firestore: connectAsUser(caller, ROLES_BY_CALLER[caller]) })));
});

function listConditions(filters: Filters): [field: string, operator: "==" | "array-contains", value: unknown][] {
  return Object.entries(filters).map(([field, value]) =>
    Array.isArray(value)
      ? [field, "array-contains", value[0]]
      : [field, "==", value === CONVERSATION_ID ? conversationId : value],
  );
}

async function findDocumentPath([collectionName, filters]: Row): Promise<string> {
  let documentQuery = server.firestore.collection(collectionName).limit(1);
  for (const condition of listConditions(filters)) {
    documentQuery = documentQuery.where(...condition);
  }
  const [snapshot] = (await documentQuery.get()).docs;
  if (snapshot === undefined) {
    throw new Error(`The fixture has no document in collection=${collectionName} with ${JSON.stringify(filters)}`);
  }
  return snapshot.ref.path;
}

function sendRequest(firestore: Firestore, operation: Operation, [name, filters, change]: Row, path: string) {
  switch (operation) {
    case "get":
      return getDocFromServer(doc(firestore, path));
    case "list": {
      const constraints = listConditions(filters).map((condition) => where(...condition));
      return getDocsFromServer(query(collection(firestore, name), ...constraints));
    }
    case "create": {
      // The JSON copy holds none of the Admin SDK's timestamps, which the client SDK cannot serialize.
      const data: object = JSON.parse(JSON.stringify(checkpoint.documentsByPath.get(path)));
      return setDoc(doc(firestore, path), name === "messages" ? { ...data, sentAt: serverTimestamp() } : data);
    }
    case "update":
      return updateDoc(doc(firestore, path), change);
    case "delete":
      return deleteDoc(doc(firestore, path));
  }
}

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code !== "permission-denied") {
      throw error;
    }
    return false;
  }
}

/** Tries each operation as each of `callers`, and returns the allowed ones in the format of the row. */
async function findAllowedCallers(row: Row, callers: (Caller | null)[]) {
  const path = await findDocumentPath(row);
  const allowedCallers: Partial<Record<Operation, (Caller | null)[]>> = {};

  for (const operation of OPERATIONS) {
    const resetDocument = () =>
      operation === "create" ? server.firestore.doc(path).delete() : checkpoint.restoreDocuments([path]);
    await resetDocument();
    for (const { caller, firestore } of clients.filter(({ caller }) => callers.includes(caller))) {
      if (await isAllowed(sendRequest(firestore, operation, row, path))) {
        (allowedCallers[operation] ??= []).push(caller);
        await resetDocument();
      }
    }
  }
  return allowedCallers;
}

function listMatches(filePath: string, pattern: RegExp): string[] {
  return readFileSync(filePath, "utf8").match(pattern) ?? [];
}

describe("the matrix", () => {
  const rowNames = [...new Set(ACCESS_MATRIX.map(([name]) => name))].sort();

  it("has a row for every collection in domain/collections.ts", () => {
    expect(rowNames).toEqual(listMatches("domain/collections.ts", /(?<=^ {2})\w+(?=:)/gm).sort());
  });

  it("has a row for every collection in firestore.rules", () => {
    const ruleNames = listMatches("firestore.rules", /(?<=match \/)(?!databases)[^/ ]+/g);

    expect(ruleNames).toContain("users");
    expect(rowNames).toEqual(expect.arrayContaining(ruleNames));
  });

  it("has a row for every collection in the database", async () => {
    expect(rowNames).toEqual((await server.firestore.listCollections()).map(({ id }) => id).sort());
  });
});

describe("active and signed-out callers", () => {
  it.each(ACCESS_MATRIX)("%s with %j and the change %j allows exactly %j", async (...row) => {
    const [, , , allowedCallers] = row;

    expect(await findAllowedCallers(row, [null, ...CALLERS])).toEqual(allowedCallers);
  });
});

describe.each(INACTIVE_STATUSES)("the callers that a row allows, once they have status=%s", (inactiveStatus) => {
  async function setStatus(status: AccountStatus): Promise<void> {
    await Promise.all(CALLERS.map((userId) => server.getCollection("users").doc(userId).update({ status })));
    checkpoint = await createCheckpoint(server);
  }

  beforeAll(() => setStatus(inactiveStatus));
  afterAll(() => setStatus("active"));

  it.each(ACCESS_MATRIX)("can only get their own user document: %s with %j and the change %j", async (...row) => {
    const [name, , , allowedCallers] = row;
    const callers: Caller[] = ["owner", ...Object.values(allowedCallers).flat()];

    expect(await findAllowedCallers(row, callers)).toEqual(name === "users" ? { get: ["owner"] } : {});
  });
});

describe("a token that was issued before a deletion request", () => {
  it("can get no document in the database except its own user document", async () => {
    const firestore = connectAsUser("owner");
    const paths = [...checkpoint.documentsByPath.keys()];

    const { results } = await checkpoint.runAndRevert(async () => {
      await runAction(server, "owner", "requestDeletion", {});
      return { results: await Promise.all(paths.map((path) => isAllowed(getDocFromServer(doc(firestore, path))))) };
    });

    expect(paths.filter((_path, index) => results[index])).toEqual(["users/owner"]);
  });
});
