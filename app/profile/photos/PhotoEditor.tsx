import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/Column";
import { ErrorNotice } from "@/components/ErrorNotice";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { Photo } from "@/domain/models/profile";

import { BlurredPhotoExplanation } from "./BlurredPhotoExplanation";
import { PhotoOptionsSheet } from "./PhotoOptionsSheet";
import { PhotoTile } from "./PhotoTile";
import type { PhotoEditorState } from "./usePhotoEditor";

/** The member's three photos. Each change is saved at once. */
export function PhotoEditor({ photosQuery, addPhoto, isAdding, addError }: PhotoEditorState): ReactElement {
  const isOnline = useIsOnline();
  const [selectedPhoto, setSelectedPhoto] = useState<Photo | null>(null);

  function renderTile(photos: Photo[], order: number): ReactElement {
    const photo = photos.find((candidate) => candidate.order === order);
    return (
      <PhotoTile
        order={order}
        photo={photo}
        isUploading={isAdding && order === photos.length + 1}
        isDisabled={isAdding || !isOnline}
        onPress={photo === undefined ? addPhoto : () => setSelectedPhoto(photo)}
      />
    );
  }

  const skeleton = (
    <LoadingRegion>
      <View style={styles.grid}>
        <Skeleton height="100%" radius="card" />
      </View>
    </LoadingRegion>
  );

  return (
    <QueryView query={photosQuery} skeleton={skeleton}>
      {(photos) => (
        <Column gap="md">
          <ErrorNotice error={addError} />
          {!isOnline && <Notice icon="cloud-offline-outline" message="You need a connection to change your photos." />}
          <View style={styles.grid}>
            <View style={styles.firstColumn}>{renderTile(photos, 1)}</View>
            <Column gap="sm" isFlexible>
              {renderTile(photos, 2)}
              {renderTile(photos, 3)}
            </Column>
          </View>
          <BlurredPhotoExplanation photo={photos.find(({ order }) => order === 1)} />
          {selectedPhoto && <PhotoOptionsSheet photo={selectedPhoto} onClose={() => setSelectedPhoto(null)} />}
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { aspectRatio: 9 / 7, flexDirection: "row", gap: spacing.sm },
  firstColumn: { flex: 2 },
});
