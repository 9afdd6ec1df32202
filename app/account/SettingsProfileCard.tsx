import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Column } from "@/components/Column";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import type { Profile } from "@/domain/models/profile";
import { TRAIT_LABELS } from "@/domain/optionLabels";

const AVATAR_SIZE = 72;

interface SettingsProfileCardProps {
  profile: Profile;
}

export function SettingsProfileCard({ profile }: SettingsProfileCardProps): ReactElement {
  const navigation = useNavigation();
  const { userId, firstName } = profile;

  return (
    <Card>
      <Row gap="lg">
        <MemberAvatar userId={userId} size={AVATAR_SIZE} showsOriginal />
        <Column isFlexible>
          <AppText variant="heading">{firstName}</AppText>
          <AppText variant="caption" color="textMuted">
            {profile.city} · {TRAIT_LABELS[profile.pace]}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping>
        <Chip icon="create-outline" label="Edit profile" onPress={() => navigation.navigate("EditProfile")} />
        <Chip
          icon="eye-outline"
          label="Preview"
          onPress={() => navigation.navigate("MemberProfile", { userId, firstName, showsOriginal: false })}
        />
      </Row>
    </Card>
  );
}
