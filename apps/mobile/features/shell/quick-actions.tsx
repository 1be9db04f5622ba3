import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IllustratedTile } from "@/components/ui/illustrated-tile";
import { GroupTitle } from "@/components/ui/section-title";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { VisitorKindTiles } from "@/components/visitor-kinds";
import { EmergencyKindTiles } from "@/features/emergency-alerts/emergency-kinds";
import { useDisclosure } from "@/hooks/use-disclosure";

const SHORTCUTS = [
  { name: "maintenanceRequest", illustration: "tools", href: "/maintenance-requests/new" },
  { name: "topic", illustration: "chat", href: "/topics/new" },
  { name: "booking", illustration: "pool", href: "/amenities" },
  { name: "onDuty", illustration: "barrier", href: "/on-duty" },
] as const;

export function QuickActions() {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function openRoute(href: Href): void {
    sheet.close();
    router.push(href);
  }

  return (
    <>
      <Touchable
        aria-label={t("quickActions.title")}
        onPress={sheet.open}
        containerStyle={{ marginTop: -10, marginHorizontal: 12 }}
        className="h-14 w-14 items-center justify-center rounded-full bg-accent"
      >
        <Icon name="add" size={30} color="accent-foreground" />
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={t("quickActions.title")} onClose={sheet.close}>
          <GroupTitle title={t("quickActions.invite")} />
          <VisitorKindTiles onSelect={(kind) => openRoute(`/invites/new?visitorKind=${kind}`)} />
          <GroupTitle title={t("quickActions.other")} />
          <View className="flex-row gap-2">
            {SHORTCUTS.map(({ name, illustration, href }) => (
              <IllustratedTile
                key={name}
                illustration={illustration}
                label={t(`quickActions.${name}`)}
                onPress={() => openRoute(href)}
              />
            ))}
          </View>
          <GroupTitle title={t("emergencyAlerts.emergency")} />
          <EmergencyKindTiles
            onSelect={(kind) => openRoute(`/emergency-alerts/new?kind=${kind}`)}
          />
        </Sheet>
      )}
    </>
  );
}
