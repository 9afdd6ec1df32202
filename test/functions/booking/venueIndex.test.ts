import { listNearbyVenues } from "@/functions/src/booking/listNearbyVenues";
import { BRISTOL } from "@/test/builders/accounts";
import { VENUE_INPUT } from "@/test/builders/partners";
import { createVenue } from "@/test/factories/accounts";
import { approveSubmission, createPendingVenue, createReviewer, suspendUser } from "@/test/factories/partners";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();
const LONDON = { cityId: 2643743, lat: 51.50853, lng: -0.12574 };

describe("the venue index", () => {
  it("holds a venue from its approval", async () => {
    const { id } = await createPendingVenue(server);
    expect(await listNearbyVenues(server, BRISTOL)).toEqual([]);

    await approveSubmission(server, id);

    expect(await listNearbyVenues(server, BRISTOL)).toMatchObject([{ id, type: "wineBar" }]);
  });

  it("follows an approved move to another cell", async () => {
    const { id, ownerId } = await createVenue(server);
    const input = { ...VENUE_INPUT, ...LONDON, coverPhotoBase64: null, keepsCover: true };
    await runAction(server, ownerId, "submitVenueListing", input);

    await approveSubmission(server, id);

    expect(await listNearbyVenues(server, BRISTOL)).toEqual([]);
    expect(await listNearbyVenues(server, LONDON)).toMatchObject([{ id }]);
  });

  it("omits a venue only while its owner is suspended", async () => {
    const { id, ownerId } = await createVenue(server);
    await suspendUser(server, ownerId);
    expect(await listNearbyVenues(server, BRISTOL)).toEqual([]);

    await runAction(server, await createReviewer(server), "liftSuspension", { userId: ownerId });

    expect(await listNearbyVenues(server, BRISTOL)).toMatchObject([{ id }]);
  });

  it("drops a venue whose owner requests deletion", async () => {
    const { ownerId } = await createVenue(server);

    await runAction(server, ownerId, "requestDeletion", {});

    expect(await listNearbyVenues(server, BRISTOL)).toEqual([]);
  });
});
