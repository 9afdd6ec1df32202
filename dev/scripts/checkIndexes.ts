// Fails if a query that the tests ran needs a composite index that firestore.indexes.json lacks.
// The emulator does not enforce indexes, but it reports the ones that its queries would use.
import { indexes as declaredIndexes } from "@/firestore.indexes.json";

import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from "../emulators";
import { listTestProjectIds } from "../server/testProjects";

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/** Returns the JSON of each composite index, in the format and key order of firestore.indexes.json. */
async function fetchUsedIndexes(projectId: string): Promise<string[]> {
  const emulatorUrl = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1`;
  const response = await fetch(
    `${emulatorUrl}/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = (await response.json()) as IndexUsage;

  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: /collectionGroups\/(\w+)/.exec(name)?.[1],
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
    }))
    .filter(({ fields }) => fields.length > 1)
    .map((index) => JSON.stringify(index));
}

async function checkIndexes(): Promise<void> {
  const projectIds = [DEV_PROJECT_ID, ...listTestProjectIds()];
  const usedIndexes = new Set((await Promise.all(projectIds.map(fetchUsedIndexes))).flat());
  if (usedIndexes.size === 0) {
    throw new Error(`The emulator reported no index for projectCount=${projectIds.length}`);
  }

  const declaredJson = declaredIndexes.map((index) => JSON.stringify(index));
  const missingIndexes = [...usedIndexes].filter((index) => !declaredJson.includes(index)).sort();
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join(",\n")}`);
  }
  console.info(`firestore.indexes.json has all ${usedIndexes.size} composite indexes that the tests used.`);
}

void checkIndexes();
