import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { colors } from "@/constants/colors";
import { typography } from "@/constants/typography";
import { useOpenUrl } from "@/hooks/useOpenUrl";

import type { TextSpan } from "./parseArticleBody";

interface ArticleSpanProps {
  span: TextSpan;
}

/** Inherits its size and colour from the `AppText` around it. */
export function ArticleSpan({ span: { text, isBold, isItalic, url } }: ArticleSpanProps): ReactElement {
  const openUrl = useOpenUrl();
  const style = [isItalic && styles.italic, isBold && styles.bold];

  if (url === undefined) {
    return <Text style={style}>{text}</Text>;
  }
  return (
    <Text role="link" onPress={() => openUrl(url)} style={[style, styles.link]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: typography.button.fontFamily },
  italic: { fontFamily: typography.companion.fontFamily },
  link: { color: colors.accentInverse, textDecorationLine: "underline" },
});
