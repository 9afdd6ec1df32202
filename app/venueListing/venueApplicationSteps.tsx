import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";

import type { StepDefinition } from "../submissions/ApplicationStep";
import { VenueAddressFields } from "./VenueAddressFields";
import { VenueCoverField } from "./VenueCoverField";
import { VenueCoverPreview } from "./VenueCoverPreview";
import { VenueDescriptionFields } from "./VenueDescriptionFields";
import type { VenueFormValues } from "./venueForm";
import { VenueFormPreview } from "./VenueFormPreview";
import { VenueNameFields } from "./VenueNameFields";
import { VenuePositionField } from "./VenuePositionField";

const SHOPFRONT_HEIGHT = 116;

export const VENUE_APPLICATION_STEPS: StepDefinition<VenueFormValues>[] = [
  {
    name: "venueName",
    title: "Tell us about your place",
    message: "Members book tables for two with you, and order from their phones.",
    fieldNames: ["name", "type"],
    Content: () => (
      <>
        <VenueCoverPreview height={SHOPFRONT_HEIGHT} />
        <VenueNameFields />
      </>
    ),
  },
  {
    name: "address",
    title: "Where will they find you?",
    message: "We show you to members in and around your city.",
    fieldNames: ["city", "address", "phone"],
    Content: VenueAddressFields,
  },
  {
    name: "position",
    title: "Put the pin on your door",
    message: "Find your street, then tap the map.",
    fieldNames: ["lat", "lng"],
    Content: VenuePositionField,
  },
  {
    name: "description",
    title: "Set the scene",
    message: "What’s it like for two people meeting for the first time?",
    fieldNames: ["description", "priceBand", "cuisine"],
    Content: VenueDescriptionFields,
  },
  {
    name: "cover",
    title: "Add a cover photo",
    message: "It’s optional. Without one, we draw your shopfront.",
    fieldNames: ["coverPhotoBase64"],
    Content: () => (
      <>
        <VenueCoverField />
        <ListGroup>
          <ListRow
            icon="phone-landscape-outline"
            title="Wide works best"
            subtitle="The room, the bar or your front door."
          />
          <ListRow icon="eye-off-outline" title="Just the place" subtitle="No guests’ faces, logos or offers." />
        </ListGroup>
      </>
    ),
  },
  {
    name: "preview",
    title: "Ready to send?",
    message: "Members see this once we’ve reviewed it.",
    fieldNames: [],
    Content: VenueFormPreview,
  },
];
