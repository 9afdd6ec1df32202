import { useFonts } from "expo-font";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { illustrationColors } from "@/constants/colors";
import { radii } from "@/constants/layout";
import { FONT_ASSETS } from "@/constants/typography";

import type { DevAdapters } from "../createDevAdapters";
import { DevPanel } from "./DevPanel";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PANEL_WIDTH = 360;

export const DESKTOP_PREVIEW_WIDTH = PHONE_WIDTH + PANEL_WIDTH;

/** The event with which the app in the iframe hands its adapters to the dev panel. */
export const ADAPTERS_EVENT_NAME = "devadapters";

/** Shows the dev panel beside the app. The iframe gives the app a window of a phone's size. */
export function DesktopPreview(): ReactElement {
  const [adapters, setAdapters] = useState<DevAdapters | null>(null);
  useFonts(FONT_ASSETS);

  useEffect(() => {
    const receiveAdapters = (event: Event): void => setAdapters((event as CustomEvent<DevAdapters>).detail);
    window.addEventListener(ADAPTERS_EVENT_NAME, receiveAdapters);
    return () => window.removeEventListener(ADAPTERS_EVENT_NAME, receiveAdapters);
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe title="Candlelit" src="/?panel=off" style={{ flex: 1, border: 0 }} />
      </View>
      <View style={styles.panel}>{adapters && <DevPanel adapters={adapters} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: illustrationColors.shadow,
  },
  phone: { width: PHONE_WIDTH, height: "100%", maxHeight: PHONE_HEIGHT, overflow: "hidden", borderRadius: radii.sheet },
  panel: { width: PANEL_WIDTH, height: "100%", maxHeight: PHONE_HEIGHT },
});
