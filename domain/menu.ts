import { object, type ObjectSchema, string, type StringSchema } from "yup";

import type { MenuItem } from "./models/order";
import type { Venue } from "./models/venue";
import { formatPriceInput, parsePrice } from "./money";

export const MAX_MENU_ITEM_COUNT = 150;

const EXAMPLE_PRICE_MINOR = 1250;

export interface MenuSection {
  title: string;
  items: MenuItem[];
}

export interface MenuItemFields extends Pick<MenuItem, "section" | "name" | "description"> {
  /** As typed. */
  price: string;
}

/** Sections keep the order of their first item in `menuItems`. */
export function groupMenuItems(menuItems: MenuItem[]): MenuSection[] {
  const titles = [...new Set(menuItems.map(({ section }) => section))];
  return titles.map((title) => ({ title, items: menuItems.filter(({ section }) => section === title) }));
}

function buildTextSchema(maxLength: number): StringSchema<string> {
  return string().defined().trim().max(maxLength, `Keep this to ${maxLength} characters.`);
}

/** The lengths equal those in firestore.rules. */
export function buildMenuItemSchema(currency: string): ObjectSchema<MenuItemFields> {
  const examplePrice = formatPriceInput(EXAMPLE_PRICE_MINOR, currency);
  return object({
    name: buildTextSchema(60).required("Enter a name."),
    description: buildTextSchema(120),
    price: string()
      .defined()
      .test(
        "price",
        `Enter a price above zero, like ${examplePrice}, with no thousands separator.`,
        (price) => parsePrice(price, currency) !== null,
      ),
    section: buildTextSchema(40).required("Choose a section, or enter a new one."),
  });
}

/** Returns the form's initial values. A price in a currency other than `currency` is left empty. */
export function getMenuItemFields(menuItem: MenuItem | undefined, currency: string): MenuItemFields {
  const { name = "", description = "", section = "" } = menuItem ?? {};
  const price = menuItem?.currency === currency ? formatPriceInput(menuItem.priceMinor, currency) : "";
  return { name, description, price, section };
}

/** `fields` must have passed `buildMenuItemSchema`. */
export function applyMenuItemFields(
  { id, available, createdAt }: Pick<MenuItem, "id" | "available" | "createdAt">,
  { price, ...textFields }: MenuItemFields,
  { id: venueId, currency }: Venue,
): MenuItem {
  const priceMinor = parsePrice(price, currency);
  if (priceMinor === null) {
    throw new Error(`price=${price} is not valid in currency=${currency}`);
  }
  return { ...textFields, id, venueId, priceMinor, currency, available, createdAt };
}
