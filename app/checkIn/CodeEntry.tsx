import { type ReactElement, useState } from "react";

import type { PlannedDate } from "@/domain/models/plannedDate";
import type { CameraFailure } from "@/services/adapters/CodeScannerProps";

import { ScanCodeStep } from "./ScanCodeStep";
import { TypeCodeStep } from "./TypeCodeStep";

interface CodeEntryProps {
  plannedDate: PlannedDate;
}

export function CodeEntry({ plannedDate }: CodeEntryProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const [cameraFailure, setCameraFailure] = useState<CameraFailure | null>(null);

  function switchToTyping(failure: CameraFailure | null): void {
    setCameraFailure(failure);
    setIsTyping(true);
  }

  return isTyping ? (
    <TypeCodeStep
      plannedDate={plannedDate}
      cameraFailure={cameraFailure}
      onSwitchToScanning={() => setIsTyping(false)}
    />
  ) : (
    <ScanCodeStep plannedDate={plannedDate} onSwitchToTyping={switchToTyping} />
  );
}
