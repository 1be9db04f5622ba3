import { client } from "./generated/client.gen";
import type { PhotoSize } from "./types";

export function getApiUrl(): string {
  return String(client.getConfig().baseURL);
}

export function getPhotoUrl(photoId: string, size: PhotoSize): string {
  return `${getApiUrl()}/photos/${photoId}?size=${size}`;
}
