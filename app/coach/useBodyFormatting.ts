import { useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { TextInputProps } from "react-native";

import type { ArticleContent } from "@/domain/models/coach";

import { applyFormat, type Format, type TextSelection } from "./applyFormat";

export interface BodyFormatting {
  /** For the input of the body. */
  selectionProps: Pick<TextInputProps, "selection" | "onSelectionChange" | "onChange">;
  formatSelection: (format: Format) => void;
}

export function useBodyFormatting({ getValues, setFocus, setValue }: UseFormReturn<ArticleContent>): BodyFormatting {
  const selectionRef = useRef<TextSelection | null>(null);
  // A permanently controlled selection makes the cursor jump, so it is controlled only until the user's next input.
  const [controlledSelection, setControlledSelection] = useState<TextSelection>();

  function formatSelection(format: Format): void {
    const body = getValues("body");
    const currentSelection = selectionRef.current ?? { start: body.length, end: body.length };
    const { text, selection } = applyFormat({ text: body, selection: currentSelection }, format);

    selectionRef.current = selection;
    setValue("body", text, { shouldDirty: true });
    setControlledSelection(selection);
    setFocus("body");
  }

  return {
    formatSelection,
    selectionProps: {
      selection: controlledSelection,
      onChange: () => setControlledSelection(undefined),
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setControlledSelection(undefined);
      },
    },
  };
}
