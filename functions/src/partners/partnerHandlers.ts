import type { partnerActions } from "../../../domain/actions/partnerActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { applyAsCoach } from "./applyAsCoach";
import { applyAsVenue } from "./applyAsVenue";
import { deleteArticle } from "./deleteArticle";
import { discardRevision } from "./discardRevision";
import { submitArticle } from "./submitArticle";
import { submitCoachProfile } from "./submitCoachProfile";
import { submitVenueListing } from "./submitVenueListing";

export const partnerHandlers: ActionHandlers<keyof typeof partnerActions> = {
  applyAsCoach,
  applyAsVenue,
  deleteArticle,
  discardRevision,
  submitArticle,
  submitCoachProfile,
  submitVenueListing,
};
