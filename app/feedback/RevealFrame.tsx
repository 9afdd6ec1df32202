import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { Svg } from "react-native-svg";

import { Glow } from "@/components/illustrations/Glow";
import { colors, illustrationColors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { RevealCandle } from "./RevealCandle";
import { RevealSpark, type Spark } from "./RevealSpark";

const ASPECT_RATIO = 0.76;
const MAX_WINDOW_WIDTH_FRACTION = 0.74;
const FULL_SCALE_WIDTH = 300;
const MIN_HEIGHT = 224;
// The safe areas, header, caption and footer.
const RESERVED_WINDOW_HEIGHT = 440;

const SPARKS: Spark[] = [
  { left: "-9%", top: "62%", size: 10, startProgress: 0.2 },
  { left: "104%", top: "54%", size: 14, startProgress: 0.3 },
  { left: "-11%", top: "30%", size: 16, startProgress: 0.4 },
  { left: "106%", top: "24%", size: 9, startProgress: 0.5 },
  { left: "3%", top: "7%", size: 10, startProgress: 0.6 },
  { left: "88%", top: "2%", size: 22, startProgress: 0.65 },
];

interface RevealFrameProps extends PropsWithChildren {
  progress: SharedValue<number>;
  accessibilityLabel: string;
}

/** An arched frame around `children`, whose candle, glow and sparks follow `progress`. */
export function RevealFrame({ progress, accessibilityLabel, children }: RevealFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const availableHeight = Math.max(MIN_HEIGHT, windowSize.height - RESERVED_WINDOW_HEIGHT);
  const width = Math.min(windowSize.width * MAX_WINDOW_WIDTH_FRACTION, availableHeight * ASPECT_RATIO);
  const outerArch = { borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 };
  const innerArch = { borderTopLeftRadius: width / 2 - spacing.sm, borderTopRightRadius: width / 2 - spacing.sm };

  const outlineStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 1], [0.3, 1]) }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1.2, 1.9]) }],
  }));

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={{ width, height: width / ASPECT_RATIO }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.glow, glowStyle]}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Glow cx={50} cy={50} r={50} />
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outerArch, outlineStyle]} />
      <View style={[styles.content, innerArch]}>
        {children}
        <LinearGradient
          colors={[colors.transparent, colors.scrim]}
          locations={[0.62, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.sill} />
      <RevealCandle progress={progress} scale={width / FULL_SCALE_WIDTH} />
      {SPARKS.map((spark) => (
        <RevealSpark key={spark.startProgress} {...spark} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The offset lets the glow fade out before the scroll view clips it below the header.
  glow: { top: "26%" },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  content: { flex: 1, margin: spacing.sm, marginBottom: 0, overflow: "hidden", backgroundColor: colors.surfaceRaised },
  sill: {
    position: "absolute",
    left: -spacing.lg,
    right: -spacing.lg,
    bottom: -spacing.sm,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: illustrationColors.wood,
  },
});
