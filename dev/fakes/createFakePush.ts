import type { Push } from "@/services/adapters/Push";
import type { Backend } from "@/services/backend/Backend";

export function createFakePush(_backend: Backend): Push {
  return {};
}
