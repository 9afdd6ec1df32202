import { launchImageLibraryAsync } from "expo-image-picker";

import { expoPhotoPicker } from "@/services/adapters/expoPhotoPicker";

const mockManipulation = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn() };

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockManipulation },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockPickedPhoto(width: number, height: number) {
  const assets = [{ uri: "file:///photo.heic", width, height }];
  const saveAsync = async ({ format }: { format: string }) => ({ base64: `${format} data` });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  mockManipulation.renderAsync.mockResolvedValue({ width, height, saveAsync });
}

describe("expoPhotoPicker", () => {
  it("converts the picked photo to a JPEG", async () => {
    mockPickedPhoto(800, 600);

    expect(await expoPhotoPicker.pickPhoto()).toBe("jpeg data");
  });

  it.each([
    [4032, 3024, { width: 1440 }],
    [3024, 4032, { height: 1440 }],
  ])("resizes %i × %i to %j", async (width, height, expectedSize) => {
    mockPickedPhoto(width, height);

    await expoPhotoPicker.pickPhoto();

    expect(mockManipulation.resize).toHaveBeenCalledWith(expectedSize);
  });

  it("does not enlarge a small photo", async () => {
    mockPickedPhoto(800, 600);

    await expoPhotoPicker.pickPhoto();

    expect(mockManipulation.resize).not.toHaveBeenCalled();
  });

  it("resolves with null if the user cancels", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoPicker.pickPhoto()).toBeNull();
  });

  it("rejects if the phone denies access to the library", async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error("Injected permission denial"));

    await expect(expoPhotoPicker.pickPhoto()).rejects.toThrow("Injected permission denial");
  });
});
