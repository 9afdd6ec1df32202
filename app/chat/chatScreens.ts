import type { ScreenTable } from "../navigation/routes";
import { ChatThreadScreen } from "./ChatThreadScreen";

export const chatScreens: ScreenTable = {
  ChatThread: ChatThreadScreen,
};
