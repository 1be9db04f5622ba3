import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { EmptyState } from "@/components/ui/empty-state";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration="search"
          title={t("notFound.title")}
          description={t("notFound.description")}
          actionLabel={t("notFound.action")}
          onAction={() => router.replace("/")}
        />
      </ScrollBody>
    </Screen>
  );
}
