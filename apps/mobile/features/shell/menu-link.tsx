import { type Href, router } from "expo-router";

import type { IconName } from "@/components/ui/icon";
import { MenuRow } from "@/components/ui/list-row";

export function MenuLink({ href, icon, title }: { href: Href; icon: IconName; title: string }) {
  return <MenuRow icon={icon} title={title} onPress={() => router.push(href)} />;
}
