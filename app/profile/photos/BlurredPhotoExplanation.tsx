import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { radii } from "@/constants/layout";
import type { Photo } from "@/domain/models/profile";

import { ProfilePhoto } from "./ProfilePhoto";

interface BlurredPhotoExplanationProps {
  /** Shown blurred, as an example. */
  photo: Photo | undefined;
}

export function BlurredPhotoExplanation({ photo }: BlurredPhotoExplanationProps): ReactElement {
  const thumbnail = photo && (
    <View aria-hidden style={styles.thumbnail}>
      <ProfilePhoto userId={photo.userId} photo={photo} showsOriginal={false} />
    </View>
  );

  return (
    <ListGroup>
      <ListRow
        leading={thumbnail ?? <IconTile icon="eye-off-outline" />}
        title="Softened until you meet"
        subtitle="Others see only shapes and colours until you’ve had a date together."
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 72, overflow: "hidden", borderRadius: radii.tile },
});
