import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SwitchRow } from "@/components/ui/switch-row";
import { useHasSms } from "@/features/auth/queries";
import { useDeviceServices } from "@/hooks/use-device-services";
import { formatApiError, isTransientError } from "@/lib/api/errors";
import { closeScreen } from "@/lib/navigation";
import { presentToast } from "@/stores/toast-store";

import { useImportRosterMutation, usePreviewRosterMutation } from "./queries";
import { RosterIntroduction } from "./roster-introduction";
import { RosterPreview } from "./roster-preview";

export function RosterImportScreen() {
  const { t } = useTranslation();
  const { filePicker } = useDeviceServices();
  const hasSms = useHasSms();
  const previewMutation = usePreviewRosterMutation();
  const [inheritsVacancyCharges, setInheritsVacancyCharges] = useState(false);
  const importMutation = useImportRosterMutation(inheritsVacancyCharges);
  const header = <StackHeader title={t("roster.title")} navigation="close" />;

  function chooseFile(): void {
    filePicker.chooseFile().then(
      (file) => file && previewMutation.mutate(file),
      () => presentToast({ tone: "danger", message: t("roster.pickFailed") }),
    );
  }

  if (importMutation.isSuccess) {
    const errorCount = importMutation.data.rowErrors.length;
    return (
      <Screen header={header} footer={<Button label={t("common.done")} onPress={closeScreen} />}>
        <ScrollBody>
          <EmptyState
            illustration="party"
            title={t("roster.importedTitle")}
            description={t(hasSms ? "roster.importedDescription" : "roster.importedWithoutSms")}
          />
          {errorCount > 0 && (
            <Banner
              tone="warning"
              icon="warning-amber"
              message={t("roster.omittedCount", { count: errorCount })}
            />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  if (previewMutation.isSuccess) {
    const { data: preview, variables: file } = previewMutation;
    const hasNewRecords = preview.unitCount + preview.residentCount > 0;
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button
              label={t(hasNewRecords ? "roster.confirm" : "roster.nothingNew")}
              isDisabled={!hasNewRecords}
              isBusy={importMutation.isPending}
              onPress={() => importMutation.mutate(file)}
            />
            <Button
              label={t("roster.chooseAnother")}
              variant="link"
              size="small"
              isDisabled={importMutation.isPending}
              onPress={chooseFile}
            />
          </>
        }
      >
        <RosterPreview fileName={file.name} preview={preview}>
          {preview.rowWarnings.some(({ code }) => code === "vacancyCharges") && (
            <RowGroup>
              <SwitchRow
                title={t("roster.inheritCharges")}
                subtitle={t("roster.inheritChargesHint")}
                value={inheritsVacancyCharges}
                onChange={setInheritsVacancyCharges}
              />
            </RowGroup>
          )}
        </RosterPreview>
      </Screen>
    );
  }

  const isRejected = previewMutation.isError && !isTransientError(previewMutation.error);
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t("roster.chooseFile")}
            icon="upload-file"
            isBusy={previewMutation.isPending}
            onPress={chooseFile}
          />
          <Button
            label={t("roster.addManually")}
            variant="link"
            size="small"
            onPress={() => router.replace("/users/new?role=resident")}
          />
        </>
      }
    >
      <RosterIntroduction errorText={isRejected ? formatApiError(previewMutation.error) : null} />
    </Screen>
  );
}
