import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";
import type { ArticleContent } from "@/domain/models/coach";

import { PaperTextField } from "./PaperTextField";
import type { BodyFormatting } from "./useBodyFormatting";

interface ArticleFieldsProps {
  bodySelectionProps: BodyFormatting["selectionProps"];
}

export function ArticleFields({ bodySelectionProps }: ArticleFieldsProps): ReactElement {
  const { setFocus } = useFormContext<ArticleContent>();

  return (
    <Card variant="inverse" style={styles.paper}>
      <PaperTextField
        name="title"
        label="Title"
        placeholder="What’s it about?"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("body")}
        style={styles.title}
      />
      <PaperTextField
        name="body"
        label="Article"
        placeholder="Write as you’d talk to a friend the night before their date."
        style={styles.body}
        {...bodySelectionProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 1, gap: spacing.xs },
  title: { ...typography.heading, marginBottom: spacing.md },
  body: { ...typography.reading, flexGrow: 1, minHeight: 200 },
});
