import type { ReactElement } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { calculateAge } from "@/domain/age";
import { getDeviceTimeZone } from "@/domain/formatTime";
import { type CalendarDate, getLocalDate } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";

import { formatBirthDate } from "./formatBirthDate";

interface ConfirmBirthDateSheetProps {
  birthDate: CalendarDate;
  onClose: () => void;
}

export function ConfirmBirthDateSheet({ birthDate, onClose }: ConfirmBirthDateSheetProps): ReactElement {
  const setBirthDate = useAction("setBirthDate");
  const timeZone = getDeviceTimeZone();
  const age = calculateAge(birthDate, getLocalDate(useNow(), timeZone));

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={`You’re ${age}?`}
      message={`Born on ${formatBirthDate(birthDate)}.\nYou can’t change this later.`}
      confirmLabel="Yes, that’s right"
      cancelLabel="Change it"
      onConfirm={() => setBirthDate.runAction({ birthDate, timeZone })}
      task={setBirthDate}
      isDestructive={false}
    />
  );
}
