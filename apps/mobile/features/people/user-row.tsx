import { router } from "expo-router";

import { Avatar } from "@/components/ui/avatar";
import { Chevron, ListRow } from "@/components/ui/list-row";
import type { UserResponse } from "@/lib/api/types";
import { formatUserRole } from "@/lib/user-format";

import { UserStatusPill } from "./user-status-pill";

export function UserRow({ user }: { user: UserResponse }) {
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={formatUserRole(user)}
      trailing={user.status === "verified" ? <Chevron /> : <UserStatusPill status={user.status} />}
      onPress={() => router.push(`/users/${user.id}`)}
    />
  );
}
