import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { VehicleResponse } from "@/lib/api/types";

import { useDeleteVehicleMutation, useVehiclesQuery } from "./queries";
import { VehicleRow } from "./vehicle-row";

function RemoveVehicleButton({ vehicle: { id, plate } }: { vehicle: VehicleResponse }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const deleteMutation = useDeleteVehicleMutation({ onSuccess: confirmation.close });
  return (
    <>
      <IconButton
        icon="delete-outline"
        variant="plain"
        label={t("vehicles.removeNamed", { plate })}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("vehicles.removeTitle", { plate })}
          description={t("vehicles.removeDescription")}
          confirmLabel={t("vehicles.remove")}
          isBusy={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(id)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

export function VehicleListScreen() {
  const { t } = useTranslation();
  const vehiclesQuery = useVehiclesQuery();
  return (
    <Screen
      header={<StackHeader title={t("vehicles.title")} />}
      footer={
        <Button label={t("vehicles.add")} icon="add" onPress={() => router.push("/vehicles/new")} />
      }
    >
      <PagedList
        query={vehiclesQuery}
        renderItem={(vehicle) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            trailing={<RemoveVehicleButton vehicle={vehicle} />}
          />
        )}
        emptyState={
          <EmptyState
            illustration="vehicle"
            title={t("vehicles.emptyTitle")}
            description={t("vehicles.emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
