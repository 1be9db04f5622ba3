import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScrollBody } from "@/components/scroll-body";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";

import { useRosterExportMutation, useRosterTemplateMutation } from "./queries";

export function RosterIntroduction({ errorText }: { errorText: string | null }) {
  const { t } = useTranslation();
  const templateMutation = useRosterTemplateMutation();
  const exportMutation = useRosterExportMutation();
  return (
    <ScrollBody>
      {errorText === null ? (
        <EmptyState
          illustration="clipboard"
          title={t("roster.introTitle")}
          description={t("roster.introDescription")}
        />
      ) : (
        <View role="alert">
          <Banner tone="danger" icon="error-outline" message={errorText} />
        </View>
      )}
      <Card>
        <Text variant="rowTitle">{t("roster.formatTitle")}</Text>
        <Text>{t("roster.formatDescription")}</Text>
        <Button
          label={t("roster.template")}
          icon="description"
          variant="secondary"
          size="small"
          isBusy={templateMutation.isPending}
          onPress={templateMutation.mutate}
        />
        <Button
          label={t("roster.export")}
          icon="file-download"
          variant="secondary"
          size="small"
          isBusy={exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
      </Card>
    </ScrollBody>
  );
}
