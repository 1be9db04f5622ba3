import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { PhotoDrafts } from "@/features/photos/use-photo-drafts";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { closeParcel, createParcel, releaseParcel } from "@/lib/api/generated";
import {
  getParcelOptions,
  listParcelsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { CreateParcelRequest, ParcelResponse } from "@/lib/api/types";

const PARCEL_OPERATIONS: OperationName[] = ["listParcels", "getParcel"];

export function useParcelsQuery(search: string) {
  useRealtimeInvalidation("parcel.changed", ["listParcels"]);
  return usePagedQuery(listParcelsInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
    meta: { persist: search === "" },
  });
}

export function useParcelQuery(parcelId: string) {
  useRealtimeInvalidation("parcel.changed", ["getParcel"]);
  return useQuery(getParcelOptions({ path: { parcel_id: parcelId } }));
}

/** Returns a function that caches a parcel, so that its code can be shown offline. */
export function useCacheParcel(): (parcel: ParcelResponse) => void {
  const queryClient = useQueryClient();
  return (parcel) =>
    queryClient.setQueryData(getParcelOptions({ path: { parcel_id: parcel.id } }).queryKey, parcel);
}

export function useCreateParcelMutation(
  photoDrafts: PhotoDrafts,
  handlers: MutationHandlers<ParcelResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: async (fields: CreateParcelRequest) => {
      const [photoId] = await photoDrafts.uploadFiles();
      return createParcel({ body: { ...fields, photoId } });
    },
    failureMessage: t("parcels.recordFailed"),
    successMessage: t("parcels.recordSucceeded"),
    invalidates: PARCEL_OPERATIONS,
    ...handlers,
  });
}

export function useReleaseParcelMutation(
  parcelId: string,
  handlers: MutationHandlers<ParcelResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (code: string) => releaseParcel({ path: { parcel_id: parcelId }, body: { code } }),
    failureMessage: t("parcels.releaseFailed"),
    successMessage: t("parcels.releaseSucceeded"),
    invalidates: PARCEL_OPERATIONS,
    onSuccess: useCacheParcel(),
    ...handlers,
  });
}

export function useCloseParcelMutation(parcelId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) =>
      closeParcel({ path: { parcel_id: parcelId }, body: { reason } }),
    failureMessage: t("parcels.closeFailed"),
    invalidates: PARCEL_OPERATIONS,
    onSuccess: useCacheParcel(),
  });
}
