import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { PhotoSize } from "@/lib/api/types";
import { getPhotoUrl } from "@/lib/api/urls";
import { useSessionStore } from "@/stores/session-store";

/** Fills its parent with a photo from the server. An icon shows until the photo has loaded. */
export function StoredPhoto({ photoId, size }: { photoId: string; size: PhotoSize }) {
  const token = useSessionStore((state) => state.token);
  const source = useMemo(
    () => ({ uri: getPhotoUrl(photoId, size), headers: { Authorization: `Bearer ${token}` } }),
    [photoId, size, token],
  );
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <Icon name="image" color="foreground-muted" />
      {/* A disk cache would outlive sign-out. */}
      <Image
        source={source}
        recyclingKey={photoId}
        cachePolicy="memory"
        // The viewer can enlarge a full photo beyond the size of its view.
        allowDownscaling={size !== "full"}
        contentFit={size === "full" ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
