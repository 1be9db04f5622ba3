import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PLATE_FIELD } from "@/components/ui/field-presets";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useCurrentUser } from "@/hooks/use-current-user";
import { flattenPages } from "@/lib/api/paging";
import type { VehicleResponse } from "@/lib/api/types";

import { usePlateLookupQuery } from "./queries";
import { VehicleRow } from "./vehicle-row";

function MatchCard({ vehicle }: { vehicle: VehicleResponse }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 p-4">
        <View className="flex-1">
          <Text variant="overline" color="success">
            {t("vehicles.listedBy")}
          </Text>
          <Text variant="display">{vehicle.unitLabel}</Text>
        </View>
        <Illustration name="estate" size={64} />
      </View>
      <VehicleRow vehicle={vehicle} />
    </RowGroup>
  );
}

function LookupResult({ plate }: { plate: string }) {
  const { t } = useTranslation();
  const isGuard = useCurrentUser().role === "guard";
  const lookupQuery = usePlateLookupQuery(plate);
  return (
    <PagedList
      query={lookupQuery}
      layout="cards"
      header={
        flattenPages(lookupQuery.data).length > 1 && (
          <Banner tone="warning" icon="info-outline" message={t("vehicles.severalHouseholds")} />
        )
      }
      renderItem={(vehicle) => <MatchCard vehicle={vehicle} />}
      emptyState={
        <EmptyState
          illustration="search"
          title={t("vehicles.notListedTitle", { plate })}
          description={t("vehicles.notListedDescription")}
          actionLabel={isGuard ? t("entryRequests.new") : undefined}
          // A push from this route group would stack a second copy of the guard's tabs.
          onAction={() => router.dismissTo({ pathname: "/entry-requests/new", params: { plate } })}
        />
      }
    />
  );
}

export function VehicleLookupScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [submittedPlate, setSubmittedPlate] = useState("");
  const plate = text.trim().toUpperCase();
  const isSubmitted = plate !== "" && plate === submittedPlate;

  function submitPlate(): void {
    Keyboard.dismiss();
    setSubmittedPlate(plate);
  }

  return (
    <Screen
      header={<StackHeader title={t("vehicles.lookupTitle")} />}
      toolbar={
        <TextField
          {...PLATE_FIELD}
          label={t("fields.plate")}
          placeholder={t("vehicles.plateExample")}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitPlate}
          enterKeyHint="search"
          selectTextOnFocus
          autoFocus
        />
      }
      footer={
        !isSubmitted && (
          <Button
            label={t("vehicles.lookUp")}
            icon="search"
            isDisabled={!plate}
            onPress={submitPlate}
          />
        )
      }
    >
      {isSubmitted ? (
        <LookupResult plate={plate} />
      ) : (
        <ScrollBody>
          <EmptyState
            illustration="vehicle"
            title={t("vehicles.lookupPromptTitle")}
            description={t("vehicles.lookupPromptDescription")}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
