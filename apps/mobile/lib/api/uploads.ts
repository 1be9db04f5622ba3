import type { LocalFile } from "@/lib/device-services";

const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the options that make a generated operation send `file` as its multipart body. */
export function buildUploadOptions(file: LocalFile) {
  // React Native streams a file from `{ uri, name, type }`, which the DOM types call a Blob.
  const part = file as unknown as Blob;
  return {
    body: { file: part },
    timeout: UPLOAD_TIMEOUT_MS,
    // The generated serializer would turn that object into a JSON string.
    bodySerializer: () => {
      const formData = new FormData();
      formData.append("file", part);
      return formData;
    },
  };
}
