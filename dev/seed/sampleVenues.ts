import type { MenuItem } from "@/domain/models/order";
import type { Venue } from "@/domain/models/venue";

export interface SampleVenue extends Pick<
  Venue,
  "name" | "type" | "cuisine" | "priceBand" | "address" | "description"
> {
  /** Degrees of latitude and longitude from the city centre. */
  offset: [number, number];
  slotTimes: string[];
}

export const SAMPLE_VENUES: [SampleVenue, ...SampleVenue[]] = [
  {
    name: "Marlowe’s",
    type: "wineBar",
    cuisine: "french",
    priceBand: 2,
    address: "12 Harbour Row",
    description: "A low-lit wine bar by the water, with small plates and quiet corners.",
    offset: [0.004, 0.002],
    slotTimes: ["12:30", "15:30", "17:30", "19:30", "21:30"],
  },
  {
    name: "Little Vine",
    type: "wineBar",
    cuisine: "spanish",
    priceBand: 2,
    address: "4 Market Steps",
    description: "Twelve seats, a short list of Spanish wines and tapas made behind the bar.",
    offset: [-0.005, 0.016],
    slotTimes: ["14:00", "16:00", "18:00", "20:00"],
  },
  {
    name: "Osteria Lume",
    type: "restaurant",
    cuisine: "italian",
    priceBand: 3,
    address: "31 Orchard Street",
    description: "Pasta rolled in the window each morning, and tables far enough apart to talk.",
    offset: [0.009, -0.012],
    slotTimes: ["12:00", "14:00", "17:00", "19:00", "21:00"],
  },
  {
    name: "Kōji",
    type: "restaurant",
    cuisine: "japanese",
    priceBand: 2,
    address: "8 Foundry Lane",
    description: "Ramen and skewers around a warm counter, with two booths at the back.",
    offset: [-0.008, -0.006],
    slotTimes: ["12:30", "16:00", "18:00", "20:00"],
  },
  {
    name: "Fig & Sumac",
    type: "restaurant",
    cuisine: "middleEastern",
    priceBand: 2,
    address: "57 Chapel Road",
    description: "Plates made for sharing, flatbread from the fire and a covered courtyard.",
    offset: [0.013, 0.014],
    slotTimes: ["13:00", "16:30", "18:30", "20:30"],
  },
  {
    name: "Early Bird",
    type: "cafe",
    cuisine: "plantBased",
    priceBand: 1,
    address: "2 Park Crescent",
    description: "Good coffee, better cake and a window seat for watching the park.",
    offset: [0.001, -0.02],
    slotTimes: ["10:00", "12:00", "14:00", "16:00", "18:00"],
  },
  {
    name: "Cellar Nine",
    type: "cocktailBar",
    cuisine: "mexican",
    priceBand: 3,
    address: "9 Vault Passage",
    description: "Down nine steps: mezcal, soft records and as many drinks without alcohol as with.",
    offset: [-0.003, -0.014],
    slotTimes: ["17:00", "19:00", "21:00", "23:00"],
  },
  {
    name: "The Lamplighter",
    type: "pub",
    cuisine: "british",
    priceBand: 1,
    address: "88 Quay Street",
    description: "An old corner pub with a fire, a snug and a very good pie.",
    offset: [-0.012, 0.007],
    slotTimes: ["12:00", "15:00", "18:00", "20:00"],
  },
];

export const SAMPLE_TABLES = [
  { id: "window", name: "Window" },
  { id: "booth", name: "Booth" },
  { id: "terrace", name: "Terrace" },
];

export const SAMPLE_MENU: Partial<MenuItem>[] = [
  { section: "By the glass", name: "House red", description: "Soft, with plum and pepper", priceMinor: 750 },
  { section: "By the glass", name: "Elderflower fizz", description: "Alcohol-free", priceMinor: 500 },
  { section: "To share", name: "Baked camembert", description: "Honey, thyme, warm bread", priceMinor: 1200 },
  { section: "To share", name: "Marinated olives", description: "Lemon and fennel", priceMinor: 450, available: false },
  { section: "To finish", name: "Chocolate pot", description: "Comes with two spoons", priceMinor: 650 },
];
