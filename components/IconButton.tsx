import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { sizes } from "@/constants/layout";

import { CountBadge, formatBadgeCount } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
  maxBadgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  badgeCount = 0,
  maxBadgeCount,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={badgeCount > 0 ? `${label}, ${formatBadgeCount(badgeCount, maxBadgeCount)} new` : label}
      style={styles.button}
    >
      <Icon name={icon} color={isDisabled ? "border" : color} size={sizes.iconLarge} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} maxCount={maxBadgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: 2, right: 2 },
});
