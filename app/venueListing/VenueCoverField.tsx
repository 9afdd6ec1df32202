import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

import { VenueCoverPreview } from "./VenueCoverPreview";
import type { VenueFormValues } from "./venueForm";

export function VenueCoverField(): ReactElement {
  const { control, setValue } = useFormContext<VenueFormValues>();
  const hasCover = useWatch({ control, name: ["coverPhotoId", "coverPhotoBase64"] }).some((cover) => cover !== null);
  const { pickPhoto, isPicking } = usePhotoPicker();

  function setCover(photoBase64: string | null): void {
    setValue("coverPhotoId", null, { shouldDirty: true });
    setValue("coverPhotoBase64", photoBase64, { shouldDirty: true });
  }

  return (
    <>
      <VenueCoverPreview />
      <Row>
        <Button
          label={hasCover ? "Change photo" : "Choose a photo"}
          variant="secondary"
          icon="image-outline"
          onPress={() => pickPhoto(setCover)}
          isPending={isPicking}
          style={styles.pickButton}
        />
        {hasCover && <IconButton icon="trash-outline" label="Remove photo" onPress={() => setCover(null)} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pickButton: { flex: 1 },
});
