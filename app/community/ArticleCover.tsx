import type { ComponentType, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { ConfidenceScene } from "@/components/illustrations/articleScenes/ConfidenceScene";
import { ConversationScene } from "@/components/illustrations/articleScenes/ConversationScene";
import { FirstDatesScene } from "@/components/illustrations/articleScenes/FirstDatesScene";
import { RelationshipsScene } from "@/components/illustrations/articleScenes/RelationshipsScene";
import { SafetyScene } from "@/components/illustrations/articleScenes/SafetyScene";
import { radii } from "@/constants/layout";
import type { ArticleTopic } from "@/domain/models/coach";

// Each scene is 360 × 180, with its subject inside the central square that a thumbnail shows.
const SCENES: Record<ArticleTopic, ComponentType> = {
  firstDates: FirstDatesScene,
  conversation: ConversationScene,
  confidence: ConfidenceScene,
  safety: SafetyScene,
  relationships: RelationshipsScene,
};

interface ArticleCoverProps {
  topic: ArticleTopic;
  variant: "banner" | "backdrop" | "thumbnail" | "icon" | "tile";
}

export function ArticleCover({ topic, variant }: ArticleCoverProps): ReactElement {
  const Scene = SCENES[topic];

  return (
    <View aria-hidden style={styles[variant]}>
      <Svg viewBox="0 0 360 180" width="100%" height="100%" preserveAspectRatio="xMidYMid slice">
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: "100%", aspectRatio: 2 },
  backdrop: { width: "100%", aspectRatio: 2.4, overflow: "hidden", borderRadius: radii.card },
  thumbnail: { width: 80, height: 80, overflow: "hidden", borderRadius: radii.tile },
  icon: { width: 60, height: 60, overflow: "hidden", borderRadius: radii.tile },
  tile: { width: "100%", aspectRatio: 1, overflow: "hidden", borderRadius: radii.tile },
});
