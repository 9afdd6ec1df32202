import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { NightSkyline } from "@/components/illustrations/NightSkyline";
import { spacing } from "@/constants/layout";
import { SEARCH_RADIUS_KM } from "@/domain/geo";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

interface SelectedCityCardProps {
  cityName: string;
}

export function SelectedCityCard({ cityName }: SelectedCityCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();

  return (
    <Card style={styles.card}>
      <View style={isShortScreen ? styles.croppedSkyline : styles.skyline}>
        <Svg viewBox="80 108 230 180" preserveAspectRatio="xMidYMax slice" width="100%" height="100%" aria-hidden>
          <NightSkyline />
        </Svg>
      </View>
      <Column style={styles.caption}>
        <AppText variant="heading">{cityName}</AppText>
        <AppText variant="caption" color="textMuted">
          People and tables within {SEARCH_RADIUS_KM} km of the centre
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  skyline: { aspectRatio: 230 / 180 },
  croppedSkyline: { aspectRatio: 230 / 60 },
  caption: { padding: spacing.lg },
});
