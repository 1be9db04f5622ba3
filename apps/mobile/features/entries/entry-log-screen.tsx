import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";

import { EntryLog } from "./entry-log";

export function EntryLogScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("entries.logTitle")} />}>
      <EntryLog />
    </Screen>
  );
}
