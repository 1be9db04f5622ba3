import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import type { InviteResponse } from "@/lib/api/types";

import { InviteRow } from "./invite-row";

export function NextInvitesCard({ invites }: { invites: InviteResponse[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
      {invites.length === 0 && (
        <ListRow
          leading={<Illustration name="ticket" />}
          title={t("invites.noneExpected")}
          subtitle={t("invites.emptyDescription")}
        />
      )}
    </RowGroup>
  );
}
