import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatTableCode, TABLE_CODE_LIFETIME_MS } from "@/domain/models/tableCode";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

const MAX_QR_SIZE = 220;
const QR_WINDOW_HEIGHT_RATIO = 0.26;

interface TableCodeCardProps {
  code: string;
  remainingMs: number;
}

/** "9:05". */
function formatMinutesAndSeconds(durationMs: number): string {
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(durationMs / MINUTE_MS)}:${String(seconds).padStart(2, "0")}`;
}

export function TableCodeCard({ code, remainingMs }: TableCodeCardProps): ReactElement {
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().height * QR_WINDOW_HEIGHT_RATIO);

  return (
    <Card variant="inverse" style={styles.card}>
      <AppText variant="overline" color="accentInverse">
        Scan to check in
      </AppText>
      <View accessible role="img" aria-label="QR code for check-in" style={styles.quietZone}>
        <QRCode value={code} size={qrSize} ecl="H" color={colors.textInverse} backgroundColor={colors.surfaceInverse} />
      </View>
      <AppText variant="title" color="textInverse" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
        {formatTableCode(code)}
      </AppText>
      <ProgressBar fraction={remainingMs / TABLE_CODE_LIFETIME_MS} color="accentInverse" trackColor="dividerInverse" />
      <AppText variant="captionStrong" color="textInverseMuted" style={styles.countdown}>
        New code in {formatMinutesAndSeconds(remainingMs)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  quietZone: { padding: spacing.md },
  code: { letterSpacing: 2 },
  countdown: { fontVariant: ["tabular-nums"] },
});
