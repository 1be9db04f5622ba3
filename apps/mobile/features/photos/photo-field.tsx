import { Image } from "expo-image";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button, ButtonRow } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useDeviceServices } from "@/hooks/use-device-services";
import { presentToast } from "@/stores/toast-store";

import type { PhotoDrafts } from "./use-photo-drafts";

interface PhotoFieldProps {
  label: string;
  drafts: PhotoDrafts;
  maxCount: number;
}

export function PhotoField({ label, drafts, maxCount }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [pendingSource, setPendingSource] = useState<"camera" | "library" | null>(null);
  const remainingCount = maxCount - drafts.files.length;

  async function addPhotos(source: "camera" | "library"): Promise<void> {
    setPendingSource(source);
    try {
      const result = await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.choosePhotos(remainingCount));
      setIsCameraDenied(result === "denied");
      if (result !== "denied") drafts.addFiles(result.slice(0, remainingCount));
    } catch {
      presentToast({ tone: "danger", message: t("photos.pickFailed") });
    }
    setPendingSource(null);
  }

  return (
    <Field label={label}>
      {drafts.files.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-1.5">
          {drafts.files.map((file, index) => {
            const progress = drafts.progressByUri[file.uri];
            return (
              <View
                key={file.uri}
                className="h-[100px] w-[100px] justify-between overflow-hidden rounded-input bg-surface-raised p-1"
              >
                <Image
                  source={{ uri: file.uri }}
                  alt={t("photos.photo", { number: index + 1 })}
                  style={StyleSheet.absoluteFill}
                />
                <View className="items-end">
                  <IconButton
                    icon="close"
                    label={t("photos.remove", { number: index + 1 })}
                    onPress={() => drafts.removeFile(file)}
                  />
                </View>
                {progress !== undefined && (
                  <ProgressBar label={t("photos.uploading")} fraction={progress} />
                )}
              </View>
            );
          })}
        </View>
      )}
      {remainingCount > 0 && (
        <ButtonRow>
          <Button
            label={t("photos.camera")}
            icon="photo-camera"
            variant="secondary"
            isBusy={pendingSource === "camera"}
            isDisabled={pendingSource === "library"}
            onPress={() => addPhotos("camera")}
          />
          <Button
            label={t("photos.library")}
            icon="photo-library"
            variant="secondary"
            isBusy={pendingSource === "library"}
            isDisabled={pendingSource === "camera"}
            onPress={() => addPhotos("library")}
          />
        </ButtonRow>
      )}
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="no-photography"
          message={t("photos.cameraDenied")}
          actionLabel={t("common.openSettings")}
          onAction={openSettings}
        />
      )}
    </Field>
  );
}
