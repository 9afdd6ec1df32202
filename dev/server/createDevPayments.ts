import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Payments } from "@/functions/src/adapters/Payments";
import { createFakePayments, type FakeCharge } from "@/test/fakes/createFakePayments";

import { DATA_DIRECTORY } from "./dataDirectory";

const CHARGES_DIRECTORY = path.join(DATA_DIRECTORY, "charges");

function getChargePath(orderId: string): string {
  return path.join(CHARGES_DIRECTORY, `${orderId}.json`);
}

function readCharge(orderId: string): FakeCharge | undefined {
  const chargePath = getChargePath(orderId);
  return existsSync(chargePath) ? (JSON.parse(readFileSync(chargePath, "utf8")) as FakeCharge) : undefined;
}

/** Renames a complete file into position, so that another process never reads a partial one. */
function writeCharge(orderId: string, charge: FakeCharge): void {
  const temporaryPath = `${getChargePath(orderId)}.${process.pid}`;
  mkdirSync(CHARGES_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(charge));
  renameSync(temporaryPath, getChargePath(orderId));
}

/** The fake vendor with its charges in files, because each emulated function runs in a process of its own. */
export function createDevPayments(): Payments {
  return createFakePayments({ get: readCharge, set: writeCharge });
}
