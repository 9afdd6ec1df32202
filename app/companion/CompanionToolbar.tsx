import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { ModelTier } from "@/domain/limits";
import { useTierLimits } from "@/hooks/useTierLimits";

import { CompanionOptionsSheet } from "./CompanionOptionsSheet";

const MODEL_LABELS: Record<ModelTier, string> = {
  standard: "AI · Standard model",
  advanced: "AI · Most capable model",
};

interface CompanionToolbarProps {
  dateId: string | null;
}

export function CompanionToolbar({ dateId }: CompanionToolbarProps): ReactElement {
  const modelTier = useTierLimits()?.modelTier;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row style={styles.toolbar}>
        <Badge tone="primary" icon="sparkles" label={modelTier === undefined ? "AI" : MODEL_LABELS[modelTier]} />
        <IconButton icon="ellipsis-horizontal" label="Companion options" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <CompanionOptionsSheet
          dateId={dateId}
          canUpgradeModel={modelTier === "standard"}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    justifyContent: "space-between",
    paddingHorizontal: spacing.screen,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
