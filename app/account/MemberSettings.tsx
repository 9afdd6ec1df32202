import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { TIER_LABELS } from "@/constants/planLabels";
import { useOwnProfile } from "@/hooks/useOwnProfile";
import { useTierLimits } from "@/hooks/useTierLimits";

import { PauseMatchingRow } from "./PauseMatchingRow";
import { SettingsProfileCard } from "./SettingsProfileCard";

export function MemberSettings(): ReactElement {
  const navigation = useNavigation();
  const profileQuery = useOwnProfile();
  const limits = useTierLimits();

  return (
    <QueryView query={profileQuery}>
      {(profile) => (
        <>
          <SettingsProfileCard profile={profile} />
          <Section title="Introductions">
            <ListGroup>
              <ListRow
                icon="ribbon-outline"
                title="Membership"
                subtitle={limits === null ? undefined : TIER_LABELS[limits.tier]}
                onPress={() => navigation.navigate("Membership")}
              />
              <ListRow
                icon="images-outline"
                title="Visual preferences"
                onPress={() => navigation.navigate("VisualPreferences")}
              />
              <ListRow
                icon="sparkles-outline"
                title="Companion’s memory"
                onPress={() => navigation.navigate("PreferenceMemory")}
              />
              <PauseMatchingRow isPaused={profile.paused} />
            </ListGroup>
          </Section>
          <Section title="Safety">
            <ListGroup>
              <ListRow icon="ban-outline" title="Blocked people" onPress={() => navigation.navigate("BlockedUsers")} />
              <ListRow
                icon="time-outline"
                title="Late cancellations"
                onPress={() => navigation.navigate("LateCancellations")}
              />
            </ListGroup>
          </Section>
        </>
      )}
    </QueryView>
  );
}
