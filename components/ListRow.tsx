import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Shown where the icon would be, such as an avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = "textMuted",
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={isDestructive ? "danger" : "primary"} /> : leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textMuted" />)}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
