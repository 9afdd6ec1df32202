import { existsSync } from "node:fs";
import { appendFile, mkdir, readFile } from "node:fs/promises";
import path from "node:path";

import type { Mail, MailSender } from "@/functions/src/adapters/MailSender";

import { DATA_DIRECTORY } from "./dataDirectory";

// A file, because each emulated function runs in a process of its own.
const INBOX_PATH = path.join(DATA_DIRECTORY, "inbox.jsonl");

/** Prints the first line of each mail, and keeps the mail for the dev panel. Nothing leaves the computer. */
export const inboxMailSender: MailSender = {
  async sendMail(mail) {
    console.info(`Mail to ${mail.to}: ${mail.text.split("\n")[0] ?? ""}`);
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await appendFile(INBOX_PATH, `${JSON.stringify(mail)}\n`);
  },
};

/** Returns the sent mail, newest first. */
export async function readInbox(): Promise<Mail[]> {
  if (!existsSync(INBOX_PATH)) {
    return [];
  }
  const lines = (await readFile(INBOX_PATH, "utf8")).split("\n").slice(0, -1);
  return lines.map((line) => JSON.parse(line) as Mail).reverse();
}
