import type { ActionInput } from "../../../domain/actions";
import { getCellId } from "../../../domain/geoCells";
import { PENDING_LISTING_STATE, type Venue } from "../../../domain/models/venue";
import type { ActionContext } from "../core/context";
import { assertCanApply } from "./assertCanApply";
import { changeRole } from "./changeRole";
import { resolveVenueDetails } from "./resolveVenueDetails";
import { buildRevision } from "./revisions";
import { saveVenueRevision } from "./saveVenueRevision";
import { parseCover } from "./venueCovers";

/** Gives the caller the venue role, and creates their venue with its listing pending. */
export async function applyAsVenue(
  context: ActionContext,
  { coverPhotoBase64, ...input }: ActionInput<"applyAsVenue">,
): Promise<void> {
  const details = await resolveVenueDetails(input);
  const cover = await parseCover(coverPhotoBase64);
  const venueRef = context.getCollection("venues").doc();
  const { id } = venueRef;
  const submission = buildRevision(context, null, { id, kind: "venue", content: details });
  const venue: Venue = {
    ...details,
    ...PENDING_LISTING_STATE,
    id,
    ownerId: context.userId,
    cellId: getCellId(details),
    tables: [],
  };

  await changeRole(context, context.user, {
    userFields: { role: "venue", onboardedAt: context.clock.getCurrentTimeMs(), venueId: id },
    assertAllowed: (user) => assertCanApply(user, "venue"),
    writeDocuments(transaction) {
      transaction.create(venueRef, venue);
      transaction.create(context.getCollection("submissions").doc(id), submission);
    },
  });

  // The cover is stored only once the user document names the venue, so erasure can always find the file.
  if (cover !== null) {
    await saveVenueRevision(context, { venueId: id, details, cover });
  }
}
