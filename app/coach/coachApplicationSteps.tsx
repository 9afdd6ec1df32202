import { StyleSheet, View } from "react-native";

import { QuillIllustration } from "@/components/illustrations/QuillIllustration";
import type { CoachDetails } from "@/domain/models/coach";

import type { StepDefinition } from "../submissions/ApplicationStep";
import { CoachBackgroundFields } from "./CoachBackgroundFields";
import { CoachFormPreview } from "./CoachFormPreview";
import { CoachNameFields } from "./CoachNameFields";
import { CoachTopicsField } from "./CoachTopicsField";

export const COACH_APPLICATION_STEPS: StepDefinition<CoachDetails>[] = [
  {
    name: "coachName",
    title: "Introduce yourself",
    message: "Coaches write the articles that members read before a date.",
    fieldNames: ["name", "headline"],
    Content: () => (
      <>
        <CoachNameFields />
        <View style={styles.illustration}>
          <QuillIllustration />
        </View>
      </>
    ),
  },
  {
    name: "topics",
    title: "What do you help with?",
    message: "Choose as many as fit.",
    fieldNames: ["topics"],
    Content: CoachTopicsField,
  },
  {
    name: "background",
    title: "Tell your story",
    message: "Members see this on your profile.",
    fieldNames: ["bio", "credentials"],
    Content: CoachBackgroundFields,
  },
  {
    name: "preview",
    title: "Ready to send?",
    message: "You can start writing while we review it.",
    fieldNames: [],
    Content: CoachFormPreview,
  },
];

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
