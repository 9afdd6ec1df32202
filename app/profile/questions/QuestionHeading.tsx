import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { CompanionBubble } from "@/components/CompanionBubble";

interface QuestionHeadingProps {
  title: string;
  companionText: string;
}

export function QuestionHeading({ title, companionText }: QuestionHeadingProps): ReactElement {
  return (
    <>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      <CompanionBubble text={companionText} />
    </>
  );
}

const styles = StyleSheet.create({
  // Breaks each title into two balanced lines.
  title: { maxWidth: 280 },
});
