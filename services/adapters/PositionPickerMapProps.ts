export interface PositionPickerMapProps {}
