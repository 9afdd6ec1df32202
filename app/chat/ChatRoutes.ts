export interface ChatRoutes {
  ChatThread: { conversationId: string };
}
