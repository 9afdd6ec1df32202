import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import type { ProfileSummary } from "@/domain/models/profile";

import { AppText } from "./AppText";

const MAX_TITLE_NAME_LENGTH = 12;

interface MemberTitleProps extends TextProps {
  summary: ProfileSummary;
}

/** A member's first name and age over their photo. A long name is set smaller, so that the photo stays visible. */
export function MemberTitle({ summary: { firstName, age }, ...textProps }: MemberTitleProps): ReactElement {
  return (
    <AppText variant={firstName.length > MAX_TITLE_NAME_LENGTH ? "heading" : "title"} {...textProps}>
      {firstName}, {age}
    </AppText>
  );
}
