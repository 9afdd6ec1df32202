import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { spacing } from "@/constants/layout";
import type { VisualRef } from "@/domain/models/match";
import { useAction } from "@/hooks/useAction";

import { VisualRefTile } from "./VisualRefTile";

interface VisualRefGridProps {
  visualRefs: VisualRef[];
  /** Null is unlimited. */
  limit: number | null;
}

export function VisualRefGrid({ visualRefs, limit }: VisualRefGridProps): ReactElement {
  const deleteAction = useAction("deleteVisualRef");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const closeSheet = (): void => setSelectedId(null);

  return (
    <View style={styles.grid}>
      {visualRefs.map((visualRef, index) => (
        <View key={visualRef.id} style={styles.cell}>
          <VisualRefTile
            visualRef={visualRef}
            index={index}
            isUnused={limit !== null && index >= limit}
            onDelete={() => setSelectedId(visualRef.id)}
          />
        </View>
      ))}
      {selectedId !== null && (
        <ConfirmationSheet
          isOpen
          onClose={closeSheet}
          title="Delete this photo?"
          message="It’s erased from our servers and plays no part in future introductions."
          confirmLabel="Delete photo"
          task={deleteAction}
          onConfirm={() => deleteAction.runAction({ visualRefId: selectedId }, { onSuccess: closeSheet })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "50%", aspectRatio: 1, padding: spacing.xs },
});
