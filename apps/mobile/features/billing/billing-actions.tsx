import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { MenuRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

import { ExportSheet } from "./export-sheet";

const MENU_ITEMS = [
  { name: "debtors", icon: "search", path: "/debtors" },
  { name: "schedules", icon: "event-repeat", path: "/charge-schedules" },
  { name: "payments", icon: "receipt-long", path: "/estate-payments" },
  { name: "bankDetails", icon: "account-balance", path: "/estate-settings/edit" },
] as const;

export function BillingActions() {
  const { t } = useTranslation();
  const exportSheet = useDisclosure();
  const menuSheet = useDisclosure();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow">
          <Button
            label={t("billing.newCharge")}
            icon="add"
            size="small"
            onPress={() => router.push("/charge-batches/new")}
          />
        </View>
        <View className="grow">
          <Button
            label={t("billing.export")}
            variant="secondary"
            size="small"
            onPress={exportSheet.open}
          />
        </View>
        <IconButton icon="more-horiz" label={t("billing.menuTitle")} onPress={menuSheet.open} />
      </View>
      {exportSheet.isOpen && <ExportSheet onClose={exportSheet.close} />}
      {menuSheet.isOpen && (
        <Sheet title={t("billing.menuTitle")} onClose={menuSheet.close}>
          <RowGroup>
            {MENU_ITEMS.map(({ name, icon, path }) => (
              <MenuRow
                key={name}
                icon={icon}
                title={t(`billing.menu.${name}`)}
                onPress={() => {
                  menuSheet.close();
                  router.push(path);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
