import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { PrivatePhoto } from "@/components/PrivatePhoto";
import { colors, illustrationColors } from "@/constants/colors";
import type { BlurredPhoto } from "@/domain/models/profile";

import type { PhotoReveal } from "./usePhotoReveal";

interface RevealPhotoProps {
  userId: string;
  photo: BlurredPhoto;
  reveal: PhotoReveal;
}

/** The blurred photo, over which the original fades in while a warm light replaces the shade. */
export function RevealPhoto({ userId, photo, reveal }: RevealPhotoProps): ReactElement {
  const { status, progress, handleLoad, handleError } = reveal;
  // Unmounting the original in these states makes a retry or a reconnect request it again.
  const requestsOriginal = status !== "failed" && status !== "offline";

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1.14, 1]) }],
  }));
  const originalStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0.2, 0.9], [0, 1], "clamp") }));
  const shadeStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 0.4], [0.35, 0], "clamp") }));
  const lightStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 0.35, 1], [0, 0.5, 0]) }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
      <Image source={photo.blurredDataUri} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, originalStyle]}>
        {requestsOriginal && (
          <PrivatePhoto
            testID="original-photo"
            locator={{ kind: "profile", parentId: userId, photoId: photo.id }}
            onLoad={handleLoad}
            onError={handleError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.shade, shadeStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, lightStyle]}>
        <LinearGradient colors={[colors.primaryTint, illustrationColors.glowCenter]} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: colors.background },
});
