import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { expoFileSharer } from "@/services/adapters/expoFileSharer";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareFile() {
  await expoFileSharer.shareJsonFile("data.json", "{}");
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

describe("expoFileSharer", () => {
  it("shares a file that holds the content", async () => {
    expect(await (await shareFile()).text()).toBe("{}");
  });

  it("deletes the shared file", async () => {
    const file = await shareFile();

    expoFileSharer.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });
});
