import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Chevron, ListRow } from "@/components/ui/list-row";

export function OnDutyCard({ guardNames }: { guardNames: string[] }) {
  const { t } = useTranslation();
  const [name, ...otherNames] = guardNames;
  return (
    <RowGroup>
      <ListRow
        leading={<Illustration name="shield" />}
        title={
          name ? t("shifts.cardTitle", { name, count: otherNames.length }) : t("shifts.nobodyTitle")
        }
        subtitle={t(name ? "shifts.cardSubtitle" : "shifts.nobodyDescription")}
        trailing={<Chevron />}
        onPress={() => router.push("/on-duty")}
      />
    </RowGroup>
  );
}
