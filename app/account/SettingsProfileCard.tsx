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
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

const AVATAR_SIZE = 72;

interface SettingsProfileCardProps {
  profile: Profile;
}

export function SettingsProfileCard({ profile }: SettingsProfileCardProps): ReactElement {
  const navigation = useNavigation();
  // With their icons, the two chips would wrap on a small phone.
  const hasIcons = !useIsNarrowScreen();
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
        <Chip
          icon={hasIcons ? "create-outline" : undefined}
          label="Edit profile"
          onPress={() => navigation.navigate("EditProfile")}
        />
        <Chip
          icon={hasIcons ? "eye-outline" : undefined}
          label="Preview"
          onPress={() => navigation.navigate("MemberProfile", { userId, firstName, showsOriginal: false })}
        />
      </Row>
    </Card>
  );
}
