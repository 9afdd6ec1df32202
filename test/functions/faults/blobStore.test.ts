import { logger } from "firebase-functions";

import { VENUE_INPUT } from "@/test/builders/partners";
import { createMember } from "@/test/factories/accounts";
import { approveSubmission, createPendingVenue } from "@/test/factories/partners";
import { addProfilePhoto } from "@/test/factories/photos";
import { createPatternPhoto } from "@/test/support/createPatternPhoto";
import { getDocument } from "@/test/support/documents";
import { trackWrites } from "@/test/support/documentTracking";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();
// The Cloud Storage adapter turns a request that hangs into a rejection too.
const STORAGE_ERROR = new Error("Injected storage failure");

/** Creates an approved venue with a cover. `submitCover` submits a revision that replaces the cover. */
async function createVenueWithCover() {
  const coverPhotoBase64 = (await createPatternPhoto("disc", ["black", "white"])).toString("base64");
  const { id, ownerId } = await createPendingVenue(server, { coverPhotoBase64 });
  await approveSubmission(server, id);
  const input = { ...VENUE_INPUT, coverPhotoBase64, keepsCover: false };
  return { venueId: id, submitCover: () => runAction(server, ownerId, "submitVenueListing", input) };
}

describe("a failed write to the blob store", () => {
  async function assertUploadChangesNothing(uploadFile: () => Promise<unknown>): Promise<void> {
    const expectedFilePaths = [...server.blobStore.files.keys()];
    jest.spyOn(server.blobStore, "writeFile").mockRejectedValue(STORAGE_ERROR);

    const { writtenPaths } = await trackWrites(() => expect(uploadFile()).rejects.toBe(STORAGE_ERROR));

    expect(writtenPaths).toEqual([]);
    expect([...server.blobStore.files.keys()]).toEqual(expectedFilePaths);
  }

  it("keeps the profile photo that the upload would have replaced", async () => {
    const userId = await createMember(server);
    const replacedPhotoId = await addProfilePhoto(server, userId);
    const photoBase64 = (await createPatternPhoto("stripes", ["black", "white"])).toString("base64");

    await assertUploadChangesNothing(() =>
      runAction(server, userId, "uploadProfilePhoto", { photoBase64, replacedPhotoId }),
    );
  });

  it("keeps a venue's cover and its revision", async () => {
    const { submitCover } = await createVenueWithCover();

    await assertUploadChangesNothing(submitCover);
  });
});

describe("a failed read from the blob store", () => {
  it("fails the export instead of omitting the photo", async () => {
    const userId = await createMember(server);
    await addProfilePhoto(server, userId);
    jest.spyOn(server.blobStore, "readFile").mockRejectedValue(STORAGE_ERROR);

    await expect(runAction(server, userId, "exportUserData", { cursor: null })).rejects.toBe(STORAGE_ERROR);
  });
});

describe("a failed deletion of a replaced cover", () => {
  it("does not report the committed approval as failed", async () => {
    const { venueId, submitCover } = await createVenueWithCover();
    await submitCover();
    jest.spyOn(logger, "error").mockImplementation();
    jest.spyOn(server.blobStore, "deleteFile").mockRejectedValue(STORAGE_ERROR);

    await approveSubmission(server, venueId);

    expect(await getDocument(server, "submissions", venueId)).toMatchObject({ reviewStatus: "approved" });
  });
});
