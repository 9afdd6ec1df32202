import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { FieldError } from "@/components/FieldError";
import { FooterAction } from "@/components/FooterAction";
import { FormTextField } from "@/components/FormTextField";
import { RadioList } from "@/components/RadioList";
import { Screen } from "@/components/Screen";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { reportFormSchema } from "@/domain/actions/safetyActions";
import { REPORT_REASON_LABELS } from "@/domain/optionLabels";
import { REPORT_REASONS, type ReportReason } from "@/domain/options";
import { useAction } from "@/hooks/useAction";

import type { SafetyRoutes } from "./SafetyRoutes";

const COMPANION_REASONS: ReportReason[] = ["inappropriateContent", "harassment", "feltUnsafe", "other"];

interface ReportFormProps {
  target: SafetyRoutes["Report"];
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const memberReport = useAction("reportUser");
  const companionReport = useAction("reportCompanionMessage");
  const { isPending, error } = target.kind === "member" ? memberReport : companionReport;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reportFormSchema),
    defaultValues: { details: "" },
  });
  const { field: reasonField, fieldState: reasonState } = useController({ control, name: "reason" });
  const reasons = target.kind === "member" ? REPORT_REASONS : COMPANION_REASONS;

  const submitForm = handleSubmit((values) => {
    if (target.kind === "member") {
      memberReport.runAction({ ...values, userId: target.userId }, { onSuccess: onSent });
    } else {
      companionReport.runAction({ ...values, messageId: target.messageId }, { onSuccess: onSent });
    }
  });

  return (
    <Screen
      title={target.kind === "member" ? `Report ${target.firstName}` : "Report a reply"}
      footer={
        <FooterAction label="Send report" isPending={isPending} error={error} onPress={() => void submitForm()} />
      }
    >
      <Column gap="sm">
        <AppText variant="heading" role="heading">
          What happened?
        </AppText>
        <AppText color="textMuted">
          {target.kind === "member"
            ? "Our team sees their profile and your recent messages. They never learn who reported them."
            : "Our team sees a copy of the companion’s reply with your report."}
        </AppText>
      </Column>
      <FieldError message={reasonState.error?.message} />
      <RadioList
        label="What happened"
        options={reasons.map((value) => ({ value, title: REPORT_REASON_LABELS[value] }))}
        selectedValue={reasonField.value}
        onChange={reasonField.onChange}
      />
      <FormTextField control={control} name="details" label="Anything else? (optional)" multiline />
      <UnsavedChangesGuard hasUnsavedChanges={formState.dirtyFields.details === true} />
    </Screen>
  );
}
