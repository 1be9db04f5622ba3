import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { ListRow, MenuRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import type { QueueCounts } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const QUEUES: { field: keyof QueueCounts; icon: IconName; tone: Tone; href: Href }[] = [
  { field: "openAlertCount", icon: "emergency", tone: "danger", href: "/emergency-alerts" },
  {
    field: "applicantCount",
    icon: "how-to-reg",
    tone: "accent",
    href: "/people?section=applicants",
  },
  {
    field: "householdStaffCount",
    icon: "badge",
    tone: "accent",
    href: "/people?section=applicants",
  },
  { field: "flaggedEntryCount", icon: "gpp-maybe", tone: "danger", href: "/flagged-entries" },
  { field: "paymentCount", icon: "account-balance", tone: "info", href: "/billing?section=review" },
  {
    field: "unassignedRequestCount",
    icon: "handyman",
    tone: "warning",
    href: "/maintenance-board?status=open",
  },
  { field: "reportCount", icon: "flag", tone: "warning", href: "/moderation" },
];

export function QueueList({ counts }: { counts: QueueCounts }) {
  const { t } = useTranslation();
  const queues = QUEUES.filter(({ field }) => counts[field] > 0);
  return (
    <>
      <SectionTitle title={t("overview.needsYou")} />
      <RowGroup>
        {queues.map(({ field, href, ...appearance }) => (
          <MenuRow
            key={field}
            {...appearance}
            title={t(`overview.queues.${field}`, { count: counts[field] })}
            subtitle={t(`overview.queueHints.${field}`)}
            onPress={() => router.navigate(href)}
          />
        ))}
        {queues.length === 0 && (
          <ListRow
            leading={<IconBadge icon="done-all" tone="success" />}
            title={t("overview.noQueuesTitle")}
            subtitle={t("overview.noQueuesDescription")}
          />
        )}
      </RowGroup>
    </>
  );
}
