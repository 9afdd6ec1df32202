import { ACTIVITIES, CUISINES, type Gender, GENDERS, PACES, PERSONAL_VALUES } from "@/domain/options";
import { createMember, type MemberOptions } from "@/test/factories/accounts";
import { addProfilePhoto } from "@/test/factories/photos";
import type { TestServer } from "@/test/support/TestServer";

import { getCyclicItem } from "./getCyclicItem";

const NAMES_BY_GENDER: Record<Gender, string> = {
  woman:
    "Ana Lena Imogen Zara Freya Noor Chloé Amara Mei Sofia Tess Yasmin Hana Niamh Ruth Olga Bea Anne-Marie Leila Iris Grace Kemi Elin Rosa Asha Wren",
  man: "Sam Omar Ravi Jonah Felix Mateo Kofi Callum Hugo Idris Luca Tom Arjun Ben Dara Emeka Jun Owen Nikos Rafael Seb Tariq Will Yusuf Anders Eli",
  nonBinary: "Kit Jo Ash Robin Sasha Remy Quinn Noa",
};

// The test logins have the first three portraits.
const FIRST_PORTRAIT_INDEX = 3;

// Coprime to the length of every option list, so that stepping through a list never repeats an item.
const STRIDES = [1, 3, 9, 11, 13];

function pickItems<Item>(items: readonly Item[], itemCount: number, memberIndex: number): Item[] {
  const stride = getCyclicItem(STRIDES, memberIndex + Math.floor(memberIndex / items.length));
  return Array.from({ length: itemCount }, (_, offset) => getCyclicItem(items, memberIndex * 3 + offset * stride));
}

function buildMemberOptions(firstName: string, gender: Gender, index: number, currentYear: number): MemberOptions {
  // Every sixth member is older. Most accept a wide range, so that any new member finds somebody.
  const age = index % 6 === 5 ? 44 + ((index * 7) % 29) : 21 + ((index * 7) % 22);
  return {
    firstName,
    gender,
    birthDate: `${currentYear - age - 1}-0${1 + (index % 9)}-1${index % 10}`,
    seeking: index % 4 === 3 ? [gender === "man" ? "woman" : "man"] : [...GENDERS],
    ageMin: Math.max(18, age - 15),
    ageMax: age + 20,
    values: pickItems(PERSONAL_VALUES, 5, index),
    pace: getCyclicItem(PACES, index),
    tastes: [...pickItems(CUISINES, 3, index), ...pickItems(ACTIVITIES, 3, index + 2)],
  };
}

/** Creates 60 members with portraits in `server.city`, and returns their user ids by first name. */
export async function seedMembers(server: TestServer): Promise<Map<string, string>> {
  const currentYear = new Date(server.clock.getCurrentTimeMs()).getUTCFullYear();
  const userIdsByName = new Map<string, string>();

  for (const gender of GENDERS) {
    for (const firstName of NAMES_BY_GENDER[gender].split(" ")) {
      const options = buildMemberOptions(firstName, gender, userIdsByName.size, currentYear);
      const userId = await createMember(server, options);
      await addProfilePhoto(server, userId, FIRST_PORTRAIT_INDEX + userIdsByName.size);
      userIdsByName.set(firstName, userId);
    }
  }
  return userIdsByName;
}
