export interface VenueRoutes {
  CloseDates: undefined;
  PublishSlots: undefined;
  TableEditor: { tableId: string; name: string };
  Tables: undefined;
}
