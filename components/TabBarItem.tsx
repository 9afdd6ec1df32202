import type { ComponentType, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

import { AppText } from "./AppText";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const RAISED_SIZE = 58;
const ICON_BOX_SIZE = 28;
// Five labels fit side by side up to this scale. On iOS, a long press shows a label at the user's text size.
const MAX_LABEL_SCALE = 1.15;

export interface TabDefinition {
  routeName: string;
  component: ComponentType;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  /** Marks the centre tab, on which the navigator starts. */
  isRaised?: boolean;
  badgeCount?: number;
}

interface TabBarItemProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ tab, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { label, icon, selectedIcon, isRaised = false, badgeCount = 0 } = tab;
  const isNarrowScreen = useIsNarrowScreen();
  const labelColor = isSelected ? "accent" : "textMuted";
  const raisedIconColor = isSelected ? "textInverse" : "text";

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconBox, isRaised && styles.raised, isRaised && isSelected && styles.selectedRaised]}>
        <Icon
          name={isSelected ? selectedIcon : icon}
          color={isRaised ? raisedIconColor : labelColor}
          size={sizes.iconLarge}
        />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <AppText
        variant="tab"
        color={labelColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isNarrowScreen ? 1 : MAX_LABEL_SCALE}
        style={isNarrowScreen && styles.narrowLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.md },
  iconBox: { width: ICON_BOX_SIZE, height: ICON_BOX_SIZE, alignItems: "center", justifyContent: "center" },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    marginTop: ICON_BOX_SIZE - RAISED_SIZE,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.surfaceAccent,
  },
  selectedRaised: { backgroundColor: colors.accent },
  narrowLabel: { letterSpacing: -0.55 },
  badge: { position: "absolute", top: -4, right: -8 },
});
