import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { Candle } from "@/components/illustrations/Candle";
import { Glow } from "@/components/illustrations/Glow";
import { Row } from "@/components/Row";
import { useUser } from "@/contexts/UserContext";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";

import { GuestPresence } from "./GuestPresence";

const SCENE_SIZE = 180;

interface PairPresenceProps {
  plannedDate: PlannedDate;
}

/** Both members on either side of a candle, each with their check-in state. */
export function PairPresence({ plannedDate }: PairPresenceProps): ReactElement {
  const { id: userId } = useUser();

  return (
    <View style={styles.scene}>
      <Svg viewBox="0 0 180 180" width={SCENE_SIZE} height={SCENE_SIZE} style={styles.candle} aria-hidden>
        <Glow cx={90} cy={60} r={60} />
        <Candle x={90} y={106} scale={1.15} />
      </Svg>
      <Row gap="xxxl" style={styles.guests}>
        <GuestPresence plannedDate={plannedDate} userId={userId} />
        <GuestPresence plannedDate={plannedDate} userId={getOtherUserId(plannedDate, userId)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: "100%", maxWidth: 300, minHeight: SCENE_SIZE, alignItems: "center", justifyContent: "flex-end" },
  candle: { position: "absolute", top: 0 },
  guests: { alignSelf: "stretch", alignItems: "flex-start" },
});
