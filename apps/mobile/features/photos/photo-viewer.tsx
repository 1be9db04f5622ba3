import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";

import { StackHeader } from "@/components/stack-header";
import { FullScreenModal } from "@/components/ui/full-screen-modal";

import { StoredPhoto } from "./stored-photo";
import { ZoomView } from "./zoom-view";

interface PhotoViewerProps extends PropsWithChildren {
  title: string;
  photoId: string;
  onClose: () => void;
}

/** Shows a photo at full size, with `children` below it, for as long as it is mounted. */
export function PhotoViewer({ title, photoId, onClose, children }: PhotoViewerProps) {
  // A push or an entry request can open another screen, which the viewer must not cover.
  if (!useIsFocused()) return null;
  return (
    <FullScreenModal label={title} onClose={onClose}>
      <StackHeader title={title} navigation="close" onNavigate={onClose} />
      <ZoomView key={photoId}>
        <StoredPhoto photoId={photoId} size="full" />
      </ZoomView>
      {children}
    </FullScreenModal>
  );
}
