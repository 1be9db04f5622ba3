import { router } from "expo-router";

import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useNow } from "@/hooks/use-now";
import type { InviteResponse } from "@/lib/api/types";
import { getInviteStatus } from "@/lib/invite-status";

import { formatRowTime } from "./invite-format";
import { InviteStatusPill } from "./invite-status-pill";
import { useCacheInvite } from "./queries";

export function InviteRow({ invite }: { invite: InviteResponse }) {
  const estateTime = useEstateTime();
  const cacheInvite = useCacheInvite();
  const status = getInviteStatus(invite, useNow());
  return (
    <ListRow
      leading={<Illustration name={invite.visitorKind} />}
      title={invite.guestName}
      subtitle={formatRowTime(invite, status, estateTime)}
      trailing={<InviteStatusPill status={status} />}
      onPress={() => {
        cacheInvite(invite);
        router.push(`/invites/${invite.id}`);
      }}
    />
  );
}
