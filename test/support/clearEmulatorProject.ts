import { EMULATOR_PORTS, LOOPBACK_HOST } from "@/dev/emulators";

/** Deletes every Firestore document and Auth account of `projectId`. */
export async function clearEmulatorProject(projectId: string): Promise<void> {
  const urls = [
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: "DELETE" });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`DELETE ${url} failed: status=${response.status}, body=${responseText}`);
    }
  }
}
