import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildWindows } from "@/test/builders/dates";
import { createAcceptedRequest, createPendingRequest, type RequestFixture } from "@/test/factories/dates";
import { createMatch } from "@/test/factories/matches";
import { countPlannedDates } from "@/test/support/bookingState";
import { getDocument, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

function acceptRequest({ recipientId, requestId }: RequestFixture, windowIndex = 0): Promise<unknown> {
  return runAction(server, recipientId, "acceptDateRequest", { requestId, windowIndex });
}

describe("acceptDateRequest", () => {
  it("stores the chosen window, and a deadline 3 hours before its end", async () => {
    const request = await createPendingRequest(server);

    await acceptRequest(request, 1);

    expect(await getDocument(server, "dateRequests", request.requestId)).toMatchObject({
      status: "accepted",
      acceptedWindow: { start: Date.parse("2027-01-17T11:00:00Z"), end: Date.parse("2027-01-17T14:00:00Z") },
      deadlineAt: Date.parse("2027-01-17T11:00:00Z"),
    });
  });

  it("counts one planned date for each member, however often it is called", async () => {
    const request = await createAcceptedRequest(server);
    server.clock.advanceTime({ seconds: 5 });

    await acceptRequest(request);

    expect(await countPlannedDates(server, request)).toEqual({ sender: 1, recipient: 1 });
  });

  it("notifies the sender", async () => {
    const { senderId } = await createAcceptedRequest(server);

    expect(await listNotificationTypes(server, senderId)).toEqual(["requestAccepted"]);
  });

  it("closes the recipient's own match with the sender", async () => {
    const request = await createPendingRequest(server);
    const matchId = await createMatch(server, request.recipientId, request.senderId);

    await acceptRequest(request);

    expect(await getDocument(server, "matches", matchId)).toMatchObject({ status: "requested" });
  });

  it("succeeds after the sender has narrowed the age range", async () => {
    const request = await createPendingRequest(server);
    await server.getCollection("profiles").doc(request.senderId).update({ ageMin: 18, ageMax: 22 });

    await expect(acceptRequest(request)).resolves.toBeUndefined();
  });

  it("succeeds 1 ms before the request is 48 hours old", async () => {
    const request = await createPendingRequest(server);
    server.clock.advanceTime({ hours: 48, milliseconds: -1 });

    await expect(acceptRequest(request, 1)).resolves.toBeUndefined();
  });

  it("rejects with requestExpired after 48 hours", async () => {
    const request = await createPendingRequest(server);
    server.clock.advanceTime({ hours: 48 });

    await expect(acceptRequest(request, 1)).rejects.toMatchObject({ reason: "requestExpired" });
  });

  it("rejects a window that ends in 3 hours", async () => {
    const request = await createPendingRequest(server, { startAt: START_TIME_MS + DAY_MS });
    server.clock.setTime(buildWindows(request.startAt)[0].end - 3 * HOUR_MS);

    await expect(acceptRequest(request, 0)).rejects.toMatchObject({ reason: "windowNotBookable" });
  });

  it("rejects a windowIndex that the request does not have", async () => {
    const request = await createPendingRequest(server);

    await expect(acceptRequest(request, 2)).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("rejects another window once one is accepted", async () => {
    const request = await createAcceptedRequest(server);

    await expect(acceptRequest(request, 1)).rejects.toMatchObject({ reason: "requestAlreadyAccepted" });
  });

  it("rejects a withdrawn request", async () => {
    const request = await createPendingRequest(server);
    await runAction(server, request.senderId, "cancelDateRequest", { requestId: request.requestId });

    await expect(acceptRequest(request)).rejects.toMatchObject({ reason: "requestEnded" });
  });

  it("rejects while the sender is suspended", async () => {
    const request = await createPendingRequest(server);
    await server.getCollection("users").doc(request.senderId).update({ status: "suspended" });

    await expect(acceptRequest(request)).rejects.toMatchObject({ reason: "requestNotAcceptable" });
  });

  it("rejects the sender", async () => {
    const { senderId, requestId } = await createPendingRequest(server);

    const result = runAction(server, senderId, "acceptDateRequest", { requestId, windowIndex: 0 });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});
