import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LastSyncRow } from "@/features/gate-offline/last-sync-row";
import { closeScreen } from "@/lib/navigation";

import type { CheckResult } from "./check-result";
import { ResultLayout } from "./result-layout";

export function UncheckedResult({ result }: Pick<CheckResult, "result">) {
  const { t } = useTranslation();
  return (
    <ResultLayout
      outcome="unchecked"
      title={t(`gate.results.${result}.title`)}
      description={t(`gate.results.${result}.description`)}
      footer={
        <>
          <Button label={t("gate.checkAnother")} size="large" onPress={closeScreen} />
          <Button
            label={t("manualEntries.open")}
            variant="link"
            onPress={() => router.replace("/manual-entries/new")}
          />
        </>
      }
    >
      <Card>
        <LastSyncRow />
      </Card>
    </ResultLayout>
  );
}
