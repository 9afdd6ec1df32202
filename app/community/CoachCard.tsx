import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { MediaCard } from "@/components/MediaCard";
import type { Coach } from "@/domain/models/coach";

import { TOPIC_LABELS } from "./articleLabels";
import { CoachMonogram } from "./CoachMonogram";

interface CoachCardProps {
  coach: Coach;
}

export function CoachCard({ coach }: CoachCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <MediaCard
      media={<CoachMonogram name={coach.name} />}
      title={coach.name}
      caption={coach.headline}
      onPress={() => navigation.navigate("CoachDetail", { coachId: coach.id })}
    >
      <AppText variant="badge" color="accent">
        {coach.topics.map((topic) => TOPIC_LABELS[topic]).join(" · ")}
      </AppText>
    </MediaCard>
  );
}
