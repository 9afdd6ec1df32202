import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import { type ColorName, colors } from "@/constants/colors";
import { sizes } from "@/constants/layout";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = "text", size = sizes.icon }: IconProps): ReactElement {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
