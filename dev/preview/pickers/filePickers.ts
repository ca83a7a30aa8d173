import type { PickedDocument } from "@/device/pickers";
import type { LocalImage } from "@/device/types";

function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

export async function pickImage(): Promise<LocalImage | null> {
  const file = await pickFile("image/*");
  if (!file) return null;
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const file = await pickFile(".csv,.tsv,.txt,.xlsx");
  if (!file) return null;
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || "application/octet-stream",
    sizeBytes: file.size,
  };
}
