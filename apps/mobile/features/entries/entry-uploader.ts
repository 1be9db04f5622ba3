import type { EntryResponse } from "@/lib/api/types";

/** Returns who synced `entry`, unless that is the guard who recorded it. */
export function getOtherUploaderName(entry: EntryResponse): string | null {
  return entry.uploaderId === entry.guardId ? null : entry.uploaderName;
}
