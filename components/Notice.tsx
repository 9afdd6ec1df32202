import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { type Tone, TONE_COLORS } from "@/constants/tones";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { Icon, type IconName } from "./Icon";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({
  message,
  title,
  tone = "neutral",
  icon = "information-circle-outline",
}: NoticeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      accessible
      role={isAlert ? "alert" : undefined}
      aria-live={isAlert ? undefined : "polite"}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone === "neutral" ? "text" : foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.md, padding: spacing.md, borderRadius: radii.field },
});
