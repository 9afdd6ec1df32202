import { logger } from "firebase-functions";

import type { PhotoKind, PhotoLocator } from "@/domain/models/photoKind";
import { getPhotoPath } from "@/functions/src/photos/getPhotoPath";
import { servePhoto } from "@/functions/src/photos/servePhoto";
import { createMember, createUser, createVenue } from "@/test/factories/accounts";
import { createCheckedInDate, createCompletedDate } from "@/test/factories/dates";
import { runAction } from "@/test/support/runAction";
import { setUpHttpServer } from "@/test/support/setUpHttpServer";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();
const { getBaseUrl } = setUpHttpServer((request, response) => servePhoto(server, request, response));

/** Builds an ID token in the Auth emulator's unsigned format, with the claims of the user's Auth record. */
async function createIdToken(userId: string) {
  const { customClaims } = await server.auth.getUser(userId);
  const issuedAt = Math.ceil(Date.now() / 1000);
  const payload = {
    ...customClaims,
    sub: userId,
    aud: server.projectId,
    iss: `https://securetoken.google.com/${server.projectId}`,
    auth_time: issuedAt,
    exp: issuedAt + 3600,
  };
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString("base64url");
  return `${encodePart({ alg: "none", typ: "JWT" })}.${encodePart(payload)}.`;
}

function fetchWithHeaders(locator: PhotoLocator, headers: Record<string, string>) {
  return fetch(`${getBaseUrl()}/?${new URLSearchParams({ ...locator })}`, { headers });
}

async function fetchPhoto(viewerId: string, locator: PhotoLocator) {
  return fetchWithHeaders(locator, { Authorization: `Bearer ${await createIdToken(viewerId)}` });
}

async function fetchStatus(viewerId: string, locator: PhotoLocator) {
  return (await fetchPhoto(viewerId, locator)).status;
}

async function storePhoto(kind: PhotoKind, parentId: string, photoId = "photo1") {
  const locator = { kind, parentId, photoId };
  await server.blobStore.writeFile(getPhotoPath(locator), Buffer.from("original bytes"));
  return locator;
}

describe("getPhoto", () => {
  it("serves the owner a profile photo that must not be cached", async () => {
    const userId = await createMember(server);

    const response = await fetchPhoto(userId, await storePhoto("profile", userId));

    expect(await response.text()).toBe("original bytes");
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
  });

  it.each<Record<string, string>>([{}, { Authorization: "Bearer invalid" }])(
    "responds 401 to headers=%j",
    async (headers) => {
      const locator = await storePhoto("profile", await createMember(server));

      expect((await fetchWithHeaders(locator, headers)).status).toBe(401);
    },
  );

  it.each(["suspended", "deleting"] as const)("responds 403 to an owner with status=%s", async (status) => {
    const userId = await createUser(server, { status });

    expect(await fetchStatus(userId, await storePhoto("profile", userId))).toBe(403);
  });

  it("responds 400 to a photoId that holds a path", async () => {
    const userId = await createMember(server);

    expect(await fetchStatus(userId, { kind: "profile", parentId: userId, photoId: "../../u2/photos/p1" })).toBe(400);
  });

  it("responds 404 if the file does not exist", async () => {
    const userId = await createMember(server);

    expect(await fetchStatus(userId, { kind: "profile", parentId: userId, photoId: "missing" })).toBe(404);
  });

  it("responds 500 if the blob store fails", async () => {
    const userId = await createMember(server);
    jest.spyOn(logger, "error").mockImplementation(() => undefined);
    jest.spyOn(server.blobStore, "readFile").mockRejectedValue(new Error("Injected storage failure"));

    expect(await fetchStatus(userId, await storePhoto("profile", userId))).toBe(500);
  });
});

describe("getPhoto for the profile photo of another member", () => {
  it.each(["member", "reviewer"] as const)("denies an unrelated %s", async (role) => {
    const locator = await storePhoto("profile", await createMember(server));

    expect(await fetchStatus(await createUser(server, { role }), locator)).toBe(403);
  });

  it("denies a member whose date is checked in but not completed", async () => {
    const { senderId, recipientId } = await createCheckedInDate(server);

    expect(await fetchStatus(senderId, await storePhoto("profile", recipientId))).toBe(403);
  });

  it("allows both members of a completed date", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);

    expect(await fetchStatus(senderId, await storePhoto("profile", recipientId))).toBe(200);
    expect(await fetchStatus(recipientId, await storePhoto("profile", senderId))).toBe(200);
  });

  it("denies both members after a block", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);

    await runAction(server, recipientId, "blockUser", { userId: senderId });

    expect(await fetchStatus(senderId, await storePhoto("profile", recipientId))).toBe(403);
    expect(await fetchStatus(recipientId, await storePhoto("profile", senderId))).toBe(403);
  });

  it("still denies after an unblock", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);
    await runAction(server, recipientId, "blockUser", { userId: senderId });

    await runAction(server, recipientId, "unblockUser", { userId: senderId });

    expect(await fetchStatus(senderId, await storePhoto("profile", recipientId))).toBe(403);
  });

  it("denies once the owner is not active", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);

    await server.getCollection("users").doc(recipientId).update({ status: "suspended" });

    expect(await fetchStatus(senderId, await storePhoto("profile", recipientId))).toBe(403);
  });
});

describe("getPhoto for a visual reference", () => {
  it("allows the owner and not a member who has met them", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);
    const locator = await storePhoto("visualRef", recipientId);

    expect(await fetchStatus(recipientId, locator)).toBe(200);
    expect(await fetchStatus(senderId, locator)).toBe(403);
  });
});

describe("getPhoto for a venue cover", () => {
  it("lets any user read and cache the live cover of a listed venue", async () => {
    const venue = await createVenue(server, { coverPhotoId: "live" });

    const response = await fetchPhoto(await createMember(server), await storePhoto("venueCover", venue.id, "live"));

    expect(response.headers.get("cache-control")).toBe("private, max-age=604800, immutable");
  });

  it("denies a member the cover of an unlisted venue", async () => {
    const venue = await createVenue(server, { coverPhotoId: "live", isListed: false });

    expect(await fetchStatus(await createMember(server), await storePhoto("venueCover", venue.id, "live"))).toBe(403);
  });

  it("allows a pending cover only to the venue's owner and reviewers", async () => {
    const venue = await createVenue(server, { coverPhotoId: "live" });
    const locator = await storePhoto("venueCover", venue.id, "pending");

    expect(await fetchStatus(venue.ownerId, locator)).toBe(200);
    expect(await fetchStatus(await createUser(server, { role: "reviewer" }), locator)).toBe(200);
    expect(await fetchStatus((await createVenue(server)).ownerId, locator)).toBe(403);
  });
});

describe("getPhoto for a reported photo", () => {
  it.each([
    ["reviewer", 200],
    ["member", 403],
  ] as const)("responds to a %s with %i", async (role, expectedStatus) => {
    expect(await fetchStatus(await createUser(server, { role }), await storePhoto("reported", "report1"))).toBe(
      expectedStatus,
    );
  });

  it("denies a former reviewer whose token still has the claim", async () => {
    const userId = await createUser(server, { role: "reviewer" });
    await server.getCollection("users").doc(userId).update({ role: "member" });

    expect(await fetchStatus(userId, await storePhoto("reported", "report1"))).toBe(403);
  });
});
