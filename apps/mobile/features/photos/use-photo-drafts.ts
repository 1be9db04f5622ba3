import { useRef, useState } from "react";

import type { LocalFile } from "@/lib/device-services";

import { sendPhoto } from "./queries";

export interface PhotoDrafts {
  files: LocalFile[];
  /** The uploaded fraction, from 0 to 1, of each file whose upload has started. */
  progressByUri: Record<string, number | undefined>;
  addFiles: (files: LocalFile[]) => void;
  removeFile: (file: LocalFile) => void;
  /** Uploads the files that have no id yet, and returns all ids. Call it in `sendRequest`. */
  uploadFiles: () => Promise<string[]>;
}

/** Holds the photos of a form. A retry uploads only those that have not been uploaded. */
export function usePhotoDrafts(): PhotoDrafts {
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [progressByUri, setProgressByUri] = useState<PhotoDrafts["progressByUri"]>({});
  const photoIdsByUri = useRef(new Map<string, string>());

  async function uploadFile(file: LocalFile): Promise<string> {
    const setProgress = (fraction?: number) =>
      setProgressByUri((previous) => ({ ...previous, [file.uri]: fraction }));
    setProgress(0);
    try {
      const photoId = await sendPhoto(file, setProgress);
      photoIdsByUri.current.set(file.uri, photoId);
      return photoId;
    } finally {
      setProgress(photoIdsByUri.current.has(file.uri) ? 1 : undefined);
    }
  }

  async function uploadFiles(): Promise<string[]> {
    const photoIds = [];
    for (const file of files)
      photoIds.push(photoIdsByUri.current.get(file.uri) ?? (await uploadFile(file)));
    return photoIds;
  }

  return {
    files,
    progressByUri,
    addFiles: (newFiles) => setFiles((previous) => [...previous, ...newFiles]),
    removeFile: (file) => setFiles((previous) => previous.filter(({ uri }) => uri !== file.uri)),
    uploadFiles,
  };
}
