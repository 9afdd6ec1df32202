import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CompanionBubble } from "@/components/CompanionBubble";
import { DateHeading } from "@/components/DateHeading";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { isFormerMember } from "@/domain/formerMembers";
import { type Feedback, MAX_RATING } from "@/domain/models/feedback";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";

import { RatingCandle } from "./RatingCandle";
import { getRatingLabel, RATINGS } from "./ratingLabels";

interface FeedbackSummaryProps {
  header: ReactNode;
  plannedDate: PlannedDate;
  otherFirstName: string;
  feedback: Feedback;
}

export function FeedbackSummary({ header, plannedDate, otherFirstName, feedback }: FeedbackSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { dateId, met, rating, again, notes } = feedback;

  const canRevealPhoto = met && !isFormerMember(plannedDate, getOtherUserId(plannedDate, feedback.userId));

  const footer = canRevealPhoto ? (
    <Button label={`See ${otherFirstName}’s photo`} onPress={() => navigation.navigate("PhotoReveal", { dateId })} />
  ) : (
    <Button
      label="Go to chats"
      onPress={() => navigation.dispatch(StackActions.popTo("MemberTabs", { screen: "Chats" }))}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <DateHeading title={`Your date with ${otherFirstName}`} plannedDate={plannedDate} />
      <CompanionBubble
        text={
          met
            ? "Thank you. I’ll keep this in mind for your next introduction."
            : "I’m sorry it didn’t happen. Thank you for telling me."
        }
      />
      <Section title="Only you can see this">
        {rating !== null && (
          <Card style={styles.rating}>
            <Row gap="xs">
              {RATINGS.map((candleRating) => (
                <RatingCandle key={candleRating} rating={candleRating} isLit={candleRating <= rating} />
              ))}
            </Row>
            <AppText variant="companion" color="primary">
              {getRatingLabel(rating)} · {rating} of {MAX_RATING}
            </AppText>
          </Card>
        )}
        <ListGroup>
          {met ? (
            <ListRow
              icon={again ? "heart-outline" : "moon-outline"}
              title={again ? "You’d meet again" : "You wouldn’t meet again"}
            />
          ) : (
            <ListRow icon="lock-closed-outline" title="You didn’t meet" subtitle="Your chat is closed" />
          )}
          {notes !== "" && <ListRow icon="create-outline" title="Your notes" subtitle={notes} />}
          <ListRow
            icon="book-outline"
            title="What your companion remembers"
            onPress={() => navigation.navigate("PreferenceMemory")}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: "center", paddingHorizontal: 0 },
});
