import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/ui/touchable";

import { PhotoViewer } from "./photo-viewer";
import { StoredPhoto } from "./stored-photo";

interface ThumbnailsProps {
  photoIds: string[];
  selectedId?: string;
  onSelect: (photoId: string) => void;
}

function Thumbnails({ photoIds, selectedId, onSelect }: ThumbnailsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t("photos.photo", { number: index + 1 })}
          onPress={() => onSelect(photoId)}
          className="h-[84px] w-[84px] overflow-hidden rounded-input bg-surface-raised"
        >
          <StoredPhoto photoId={photoId} size="thumbnail" />
          {photoId === selectedId && (
            <View className="flex-1 rounded-input border-[3px] border-accent" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

/** Thumbnails that open a full-screen viewer. */
export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  if (photoIds.length === 0) return null;

  const title = t("photos.position", {
    number: photoIds.indexOf(openPhotoId ?? "") + 1,
    total: photoIds.length,
  });

  return (
    <>
      <Thumbnails photoIds={photoIds} onSelect={setOpenPhotoId} />
      {openPhotoId !== null && (
        <PhotoViewer title={title} photoId={openPhotoId} onClose={() => setOpenPhotoId(null)}>
          {photoIds.length > 1 && (
            <View className="items-center p-4">
              <Thumbnails photoIds={photoIds} selectedId={openPhotoId} onSelect={setOpenPhotoId} />
            </View>
          )}
        </PhotoViewer>
      )}
    </>
  );
}
