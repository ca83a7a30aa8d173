import { SECOND_MS } from "@/lib/dates";

/**
 * Options for every call that uploads a file. The generated serializer would turn React Native's
 * `{uri, name, type}` file part into JSON text, because that part is not a `Blob` instance.
 */
export const MULTIPART_OPTIONS = {
  timeout: 120 * SECOND_MS,
  // A JSON content type would make axios convert the form to JSON. The platform adds the boundary.
  headers: { "Content-Type": "multipart/form-data" },
  bodySerializer(body: unknown): FormData {
    const formData = new FormData();
    const parts = Object.entries(body as Record<string, string | Blob | null | undefined>);
    for (const [name, value] of parts) {
      if (value !== undefined && value !== null) formData.append(name, value);
    }
    return formData;
  },
};
