import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, RowGroup } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { MenuRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { SetupProgress } from "@/lib/api/types";

const STEPS: { field: keyof SetupProgress; icon: IconName; href: Href }[] = [
  { field: "hasResidents", icon: "upload-file", href: "/roster-imports/new" },
  { field: "hasGuard", icon: "local-police", href: "/users/new?role=guard" },
  { field: "hasRules", icon: "menu-book", href: "/rules/edit" },
  { field: "hasContactNumbers", icon: "call", href: "/estate-settings/edit" },
  { field: "hasCharges", icon: "payments", href: "/charge-batches/new" },
];

export function SetupChecklist({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const doneCount = STEPS.filter(({ field }) => progress[field]).length;
  const progressText = t("overview.setupProgress", { doneCount, stepCount: STEPS.length });
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading" role="heading">
              {t("overview.setupTitle")}
            </Text>
            <Text variant="secondary">{progressText}</Text>
          </View>
          <Illustration name="estate" size={64} />
        </View>
        <ProgressBar label={progressText} fraction={doneCount / STEPS.length} />
      </Card>
      <RowGroup>
        {STEPS.map(({ field, icon, href }) => (
          <MenuRow
            key={field}
            icon={progress[field] ? "check" : icon}
            tone={progress[field] ? "success" : "accent"}
            title={t(`overview.steps.${field}`)}
            subtitle={progress[field] ? t("common.done") : t(`overview.stepHints.${field}`)}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </>
  );
}
