export interface SafetyRoutes {
  Report: { kind: "member"; userId: string; firstName: string } | { kind: "companion"; messageId: string };
  BlockedUsers: undefined;
}
