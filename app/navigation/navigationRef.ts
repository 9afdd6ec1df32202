import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackParamList } from "./routes";

/** Navigates from outside a screen, such as on a tap on a notification. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
