import type { ServerResponse } from "node:http";

import { deleteApp } from "firebase-admin/app";
import { getStorage } from "firebase-admin/storage";

import { initializeEmulatorApp } from "@/dev/server/initializeEmulatorApp";
import type { BlobStore } from "@/functions/src/adapters/BlobStore";
import { createCloudStorageBlobStore } from "@/functions/src/adapters/createCloudStorageBlobStore";
import { createFakeCloudStorage } from "@/test/fakes/createFakeCloudStorage";
import { setUpHttpServer } from "@/test/support/setUpHttpServer";

const PATH = "users/u1/photos/p1.jpg";
const CONTENT = Buffer.from([0xff, 0xd8, 0x00, 0x0d, 0x0a, 0x80]);

const OPERATIONS: [string, (blobStore: BlobStore) => Promise<unknown>][] = [
  ["writeFile", (blobStore) => blobStore.writeFile(PATH, CONTENT)],
  ["readFile", (blobStore) => blobStore.readFile(PATH)],
  ["deleteFile", (blobStore) => blobStore.deleteFile(PATH)],
  ["deleteDirectory", (blobStore) => blobStore.deleteDirectory("users/u1")],
];

const cloudStorage = createFakeCloudStorage();
const { getBaseUrl } = setUpHttpServer((request, response) => cloudStorage.handleRequest(request, response));
// This app has metadata server detection disabled, and with an emulator host the client requests no credentials.
const app = initializeEmulatorApp("demo-storage");

function createBlobStore(timeoutMs?: number) {
  process.env.STORAGE_EMULATOR_HOST = getBaseUrl();
  return createCloudStorageBlobStore(getStorage(app).bucket("photos"), timeoutMs);
}

function denyRequest(response: ServerResponse) {
  response.writeHead(403).end();
}

afterEach(() => cloudStorage.objects.clear());
afterAll(() => deleteApp(app));

describe("createCloudStorageBlobStore", () => {
  it("reads back the bytes that it wrote", async () => {
    await createBlobStore().writeFile(PATH, CONTENT);

    expect(await createBlobStore().readFile(PATH)).toEqual(CONTENT);
  });

  it("reads a missing file as null", async () => {
    expect(await createBlobStore().readFile(PATH)).toBeNull();
  });

  it("deletes a file", async () => {
    cloudStorage.objects.set(PATH, CONTENT);

    await createBlobStore().deleteFile(PATH);

    expect(cloudStorage.objects.size).toBe(0);
  });

  it("succeeds in deleting a missing file", async () => {
    await expect(createBlobStore().deleteFile(PATH)).resolves.toBeUndefined();
  });

  it("deletes every page of users/u1 and nothing of users/u10", async () => {
    const paths = [PATH, "users/u1/photos/p2.jpg", "users/u1/visualRefs/v1.jpg", "users/u10/photos/p1.jpg"];
    paths.forEach((path) => cloudStorage.objects.set(path, CONTENT));

    await createBlobStore().deleteDirectory("users/u1");

    expect([...cloudStorage.objects.keys()]).toEqual(["users/u10/photos/p1.jpg"]);
  });

  it.each(OPERATIONS)("rejects %s if the server denies access", async (_name, runOperation) => {
    jest.spyOn(cloudStorage, "handleRequest").mockImplementation(async (_request, response) => denyRequest(response));

    await expect(runOperation(createBlobStore())).rejects.toMatchObject({ code: 403 });
  });

  it.each(OPERATIONS)("times out %s if the server hangs", async (_name, runOperation) => {
    const pendingResponse = new Promise<ServerResponse>((resolve) => {
      jest.spyOn(cloudStorage, "handleRequest").mockImplementation(async (_request, response) => resolve(response));
    });

    await expect(runOperation(createBlobStore(200))).rejects.toThrow("timeoutMs=200");

    // A connection that was closed with no response would make the client retry after the test.
    denyRequest(await pendingResponse);
  });
});
