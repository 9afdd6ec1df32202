import type { Backend } from "../backend/Backend";
import type { Push } from "./Push";

export function createLocalPush(_backend: Backend): Push {
  return {};
}
