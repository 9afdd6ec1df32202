import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import type { FeedbackAnswers } from "@/domain/actions/feedbackActions";
import { MAX_RATING } from "@/domain/models/feedback";
import { playSelectionHaptic } from "@/services/haptics";

import { FeedbackQuestion } from "./FeedbackQuestion";
import { RatingCandle } from "./RatingCandle";
import { getRatingLabel, RATINGS } from "./ratingLabels";

interface RatingFieldProps {
  control: Control<FeedbackAnswers>;
}

export function RatingField({ control }: RatingFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "rating" });
  const selectedRating = field.value;

  function selectRating(rating: number): void {
    playSelectionHaptic();
    field.onChange(rating);
  }

  return (
    <FeedbackQuestion question="Did you enjoy it?" errorMessage={fieldState.error?.message}>
      <Card style={styles.card}>
        <Row gap="xs">
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={rating === selectedRating}
              aria-label={`${rating} of ${MAX_RATING}, ${getRatingLabel(rating)}`}
              onPress={() => selectRating(rating)}
              style={styles.option}
            >
              <RatingCandle rating={rating} isLit={rating <= (selectedRating ?? 0)} />
            </Touchable>
          ))}
        </Row>
        <AppText variant="companion" color={selectedRating === null ? "textMuted" : "primary"} align="center">
          {selectedRating === null ? "Tap a candle" : getRatingLabel(selectedRating)}
        </AppText>
      </Card>
    </FeedbackQuestion>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  option: { flex: 1, alignItems: "center" },
});
