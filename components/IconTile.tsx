import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, colors } from "@/constants/colors";
import { radii, sizes } from "@/constants/layout";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

export function IconTile({ icon, color = "primary" }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
