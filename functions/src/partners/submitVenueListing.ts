import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { resolveVenueDetails } from "./resolveVenueDetails";
import { saveVenueRevision } from "./saveVenueRevision";
import { parseCover } from "./venueCovers";

export async function submitVenueListing(
  context: ActionContext,
  { coverPhotoBase64, keepsCover, ...input }: ActionInput<"submitVenueListing">,
): Promise<void> {
  const details = await resolveVenueDetails(input);
  const cover = (await parseCover(coverPhotoBase64)) ?? (keepsCover ? "unchanged" : null);

  await saveVenueRevision(context, { venueId: getCallerVenueId(context), details, cover });
}
