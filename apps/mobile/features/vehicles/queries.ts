import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { createVehicle, deleteVehicle } from "@/lib/api/generated";
import {
  listVehiclesInfiniteOptions,
  lookUpPlateInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { CreateVehicleRequest, VehicleResponse } from "@/lib/api/types";

const VEHICLE_OPERATIONS: OperationName[] = ["listVehicles", "getServiceCounts"];

export function useVehiclesQuery() {
  return usePagedQuery(listVehiclesInfiniteOptions());
}

export function usePlateLookupQuery(plate: string) {
  return usePagedQuery(lookUpPlateInfiniteOptions({ query: { plate } }), {
    meta: { persist: false },
  });
}

export function useCreateVehicleMutation(handlers: MutationHandlers<VehicleResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateVehicleRequest) => createVehicle({ body }),
    failureMessage: t("vehicles.addFailed"),
    successMessage: t("vehicles.addSucceeded"),
    invalidates: VEHICLE_OPERATIONS,
    ...handlers,
  });
}

export function useDeleteVehicleMutation(handlers: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (vehicleId: string) => deleteVehicle({ path: { vehicle_id: vehicleId } }),
    failureMessage: t("vehicles.removeFailed"),
    successMessage: t("vehicles.removeSucceeded"),
    invalidates: VEHICLE_OPERATIONS,
    ...handlers,
  });
}
