import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";

import { Row } from "./Row";

const DOT_SIZE = 6;

interface PageDotsProps extends ViewProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex, ...viewProps }: PageDotsProps): ReactElement {
  return (
    <Row gap="xs" {...viewProps}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.border },
  currentDot: { width: 14, backgroundColor: colors.accent },
});
