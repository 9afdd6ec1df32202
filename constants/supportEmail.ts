import { expo } from "../app.json";

export const SUPPORT_EMAIL = expo.extra.supportEmail;
