import { createPortrait } from "@/dev/seed/createPortrait";
import { createMember, createUser, createVenue } from "@/test/factories/accounts";
import { addProfilePhoto } from "@/test/factories/photos";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

async function createMemberWithThreePhotos() {
  const userId = await createMember(server);
  const firstId = await addProfilePhoto(server, userId, 0);
  const secondId = await addProfilePhoto(server, userId, 1);
  const thirdId = await addProfilePhoto(server, userId, 2);
  return { userId, firstId, secondId, thirdId };
}

async function replacePhoto(userId: string, replacedPhotoId: string, portraitIndex: number) {
  const photoBase64 = (await createPortrait(portraitIndex)).toString("base64");
  return (await runAction(server, userId, "uploadProfilePhoto", { photoBase64, replacedPhotoId })).photoId;
}

/** Asserts that the summary, the photo documents and the blob store hold exactly `photoIds`, in that order. */
async function expectPhotos(userId: string, photoIds: string[]) {
  const summary = await getDocument(server, "profileSummaries", userId);
  const photos = (await listDocuments(server, "photos")).sort((left, right) => left.order - right.order);

  expect(summary.photos).toEqual(photoIds.map((id) => ({ id, blurredDataUri: expect.stringMatching(/^data:image/) })));
  expect(photos).toMatchObject(photoIds.map((id, index) => ({ id, order: index + 1 })));
  expect(new Set(server.blobStore.files.keys())).toEqual(
    new Set(photoIds.map((id) => `users/${userId}/photos/${id}.jpg`)),
  );
}

describe("uploadProfilePhoto", () => {
  it("rejects a fourth photo and stores nothing of it", async () => {
    const { userId, firstId, secondId, thirdId } = await createMemberWithThreePhotos();

    await expect(addProfilePhoto(server, userId, 3)).rejects.toMatchObject({ reason: "photoLimitReached" });

    await expectPhotos(userId, [firstId, secondId, thirdId]);
  });

  it("stores three of five parallel uploads during onboarding", async () => {
    const userId = await createUser(server, { onboardedAt: null });

    await Promise.allSettled([0, 1, 2, 3, 4].map((portraitIndex) => addProfilePhoto(server, userId, portraitIndex)));

    expect((await listDocuments(server, "photos")).map(({ order }) => order).sort()).toEqual([1, 2, 3]);
    expect(server.blobStore.files.size).toBe(3);
  });

  it("stores a repeated upload once", async () => {
    const userId = await createMember(server);
    const photoId = await addProfilePhoto(server, userId);

    await addProfilePhoto(server, userId);

    await expectPhotos(userId, [photoId]);
  });

  it("stores nothing of an unreadable file", async () => {
    const userId = await createMember(server);

    const result = runAction(server, userId, "uploadProfilePhoto", { photoBase64: btoa("<svg/>") });

    await expect(result).rejects.toMatchObject({ reason: "photoUnreadable" });
    await expectPhotos(userId, []);
  });

  it("replaces a photo at its position and deletes the old file", async () => {
    const { userId, firstId, secondId, thirdId } = await createMemberWithThreePhotos();

    const newId = await replacePhoto(userId, secondId, 3);

    await expectPhotos(userId, [firstId, newId, thirdId]);
  });

  it("keeps a photo that is replaced with itself", async () => {
    const userId = await createMember(server);
    const photoId = await addProfilePhoto(server, userId, 0);

    await replacePhoto(userId, photoId, 0);

    await expectPhotos(userId, [photoId]);
  });

  it.each(["writeFile", "deleteFile"] as const)(
    "keeps only the old photo if %s fails in a replacement",
    async (method) => {
      const userId = await createMember(server);
      const photoId = await addProfilePhoto(server, userId, 0);
      jest.spyOn(server.blobStore, method).mockRejectedValueOnce(new Error("Injected storage failure"));

      await expect(replacePhoto(userId, photoId, 1)).rejects.toThrow("Injected storage failure");

      await expectPhotos(userId, [photoId]);
    },
  );

  it("stores nothing if the member requests deletion during the upload", async () => {
    const userId = await createMember(server);
    const { writeFile } = server.blobStore;
    jest.spyOn(server.blobStore, "writeFile").mockImplementationOnce(async (path, content) => {
      await server.getCollection("users").doc(userId).update({ status: "deleting" });
      await writeFile(path, content);
    });

    await expect(addProfilePhoto(server, userId)).rejects.toMatchObject({ reason: "accountInactive" });

    await expectPhotos(userId, []);
  });

  it("rejects a venue owner", async () => {
    const { ownerId } = await createVenue(server);

    await expect(addProfilePhoto(server, ownerId)).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});

describe("removeProfilePhoto", () => {
  it("deletes the file and renumbers the other photos", async () => {
    const { userId, firstId, secondId, thirdId } = await createMemberWithThreePhotos();

    await runAction(server, userId, "removeProfilePhoto", { photoId: firstId });

    await expectPhotos(userId, [secondId, thirdId]);
  });

  it("keeps the photo listed if its file cannot be deleted", async () => {
    const userId = await createMember(server);
    const photoId = await addProfilePhoto(server, userId);
    jest.spyOn(server.blobStore, "deleteFile").mockRejectedValueOnce(new Error("Injected storage failure"));

    await expect(runAction(server, userId, "removeProfilePhoto", { photoId })).rejects.toThrow();

    await expectPhotos(userId, [photoId]);
  });

  it("does not remove the photo of another member", async () => {
    const ownerId = await createMember(server);
    const photoId = await addProfilePhoto(server, ownerId);

    await runAction(server, await createMember(server), "removeProfilePhoto", { photoId });

    await expectPhotos(ownerId, [photoId]);
  });
});

describe("setFirstProfilePhoto", () => {
  it("moves the photo ahead of the others", async () => {
    const { userId, firstId, secondId, thirdId } = await createMemberWithThreePhotos();

    await runAction(server, userId, "setFirstProfilePhoto", { photoId: thirdId });

    await expectPhotos(userId, [thirdId, firstId, secondId]);
  });

  it("rejects the photo of another member", async () => {
    const photoId = await addProfilePhoto(server, await createMember(server));

    const result = runAction(server, await createMember(server), "setFirstProfilePhoto", { photoId });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });
});
