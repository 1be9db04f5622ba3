import { uploadPhoto } from "@/lib/api/generated";
import { buildUploadOptions } from "@/lib/api/uploads";
import type { LocalFile } from "@/lib/device-services";

/** Uploads `file` and returns its photo id. `onProgress` receives fractions from 0 to 1. */
export async function sendPhoto(
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { data } = await uploadPhoto({
    ...buildUploadOptions(file),
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return data.id;
}
