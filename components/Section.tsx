import type { PropsWithChildren, ReactElement } from "react";

import type { ColorName } from "@/constants/colors";

import { AppText } from "./AppText";
import { Column } from "./Column";

interface SectionProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
}

export function Section({ title, titleColor = "textMuted", children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <AppText variant="overline" color={titleColor} role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
