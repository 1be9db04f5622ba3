import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";

export function RosterImportRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <MenuRow
        icon="upload-file"
        title={t("roster.open")}
        subtitle={t("roster.openHint")}
        onPress={() => router.push("/roster-imports/new")}
      />
    </RowGroup>
  );
}
