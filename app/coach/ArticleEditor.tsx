import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { FooterAction } from "@/components/FooterAction";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackHeader } from "@/components/StackHeader";
import { useShowToast } from "@/contexts/ToastContext";
import type { ArticleContent } from "@/domain/models/coach";
import { articleContentSchema } from "@/domain/partnerSchemas";
import { useAction } from "@/hooks/useAction";
import type { StoredDraft } from "@/hooks/useStoredDraft";

import { ArticlePage } from "../community/ArticlePage";
import { RejectReasonNotice } from "../submissions/RejectReasonNotice";
import { EMPTY_ARTICLE } from "./articleDrafts";
import { ArticleFields } from "./ArticleFields";
import { ArticleTopicField } from "./ArticleTopicField";
import type { CoachRoutes } from "./CoachRoutes";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { FormattingToolbar } from "./FormattingToolbar";
import { useBodyFormatting } from "./useBodyFormatting";
import { useOwnCoach } from "./useOwnCoach";

type EditorMode = "write" | "preview";

const MODE_OPTIONS: { value: EditorMode; label: string }[] = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
];

type ArticleEditorProps = CoachRoutes["ArticleEditor"] & { draft: StoredDraft<ArticleContent> };

export function ArticleEditor({ articleId, submission, draft }: ArticleEditorProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const coach = useOwnCoach();
  const submitArticle = useAction("submitArticle");
  const [mode, setMode] = useState<EditorMode>("write");
  const form = useForm<ArticleContent>({
    resolver: yupResolver(articleContentSchema),
    defaultValues: { ...EMPTY_ARTICLE, ...submission?.content, ...draft.initialValue },
  });
  const topic = useWatch({ control: form.control, name: "topic" });
  const { selectionProps, formatSelection } = useBodyFormatting(form);

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => draft.saveDraft(values) }),
    [draft, form],
  );

  function closeWithoutDraft(): void {
    draft.removeDraft();
    navigation.goBack();
  }

  function handleSubmitted(): void {
    showToast("Sent for review.");
    closeWithoutDraft();
  }

  const openPreview = form.handleSubmit(() => setMode("preview"));
  const submitForm = form.handleSubmit((content) =>
    submitArticle.runAction({ ...content, articleId }, { onSuccess: handleSubmitted }),
  );

  const header = (
    <StackHeader actions={<DiscardDraftButton onDiscard={closeWithoutDraft} />}>
      <SegmentedControl
        options={MODE_OPTIONS}
        selectedValue={mode}
        onChange={(nextMode) => (nextMode === "preview" ? void openPreview() : setMode(nextMode))}
      />
    </StackHeader>
  );
  const submitAction = (
    <FooterAction
      label="Send for review"
      onPress={() => void submitForm()}
      isPending={submitArticle.isPending}
      error={submitArticle.error}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={mode === "write" ? <FormattingToolbar onFormat={formatSelection} /> : submitAction}
        offlineMessage="You’re offline. You can keep writing."
      >
        {mode === "write" ? (
          <>
            <RejectReasonNotice rejectReason={submission?.rejectReason ?? null} />
            <ArticleFields bodySelectionProps={selectionProps} />
            <AppText variant="caption" color="textMuted" align="center">
              Saved on this phone until you sign out.{"\n"}Send it from Preview.
            </AppText>
          </>
        ) : (
          <>
            <ArticleTopicField />
            <ArticlePage content={{ ...form.getValues(), topic }} coachName={coach?.name} />
          </>
        )}
      </Screen>
    </FormProvider>
  );
}
