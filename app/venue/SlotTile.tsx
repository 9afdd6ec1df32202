import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { TONE_COLORS } from "@/constants/tones";
import { formatTime } from "@/domain/formatTime";
import type { Slot } from "@/domain/models/slot";

import { SLOT_STATES } from "./slotStates";

/** Three tiles and their gaps fit across the narrowest phone. */
export const SLOT_TILE_WIDTH = "31%";

const ICON_SIZE = 12;

interface SlotTileProps {
  slot: Slot;
  tableName: string;
  timeZone: string;
  onPress: () => void;
}

export function SlotTile({ slot, tableName, timeZone, onPress }: SlotTileProps): ReactElement {
  const { label, tone, icon } = SLOT_STATES[slot.state];
  const { foreground, background } = TONE_COLORS[tone];
  const timeLabel = formatTime(slot.startAt, timeZone);

  return (
    <Touchable
      aria-label={`${tableName}, ${timeLabel}, ${label}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <AppText variant="bodyStrong">{timeLabel}</AppText>
      <Row gap="xs">
        <Icon name={icon} color={foreground} size={ICON_SIZE} />
        <AppText variant="badge" color={foreground}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: SLOT_TILE_WIDTH,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
