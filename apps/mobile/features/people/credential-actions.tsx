import { useTranslation } from "react-i18next";

import { ConfirmedActionRow } from "@/components/confirmed-action-row";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { GroupTitle } from "@/components/ui/section-title";
import { StaffCodeRow } from "@/features/staff-codes/staff-code-row";
import type { UserDetailResponse } from "@/lib/api/types";
import { formatIdentifier } from "@/lib/phone";

import { useDetachIdentifierMutation, useSignOutUserMutation } from "./queries";
import { isManagedRole } from "./user-form";

interface UserProps {
  user: UserDetailResponse;
}

function SignOutRow({ user }: UserProps) {
  const { t } = useTranslation();
  return (
    <ConfirmedActionRow
      icon="phonelink-erase"
      tone="neutral"
      title={t("credentials.signOut")}
      subtitle={t("credentials.sessionCount", { count: user.sessionCount })}
      confirmation={{
        title: t("credentials.signOutTitle", { name: user.name }),
        description: t("credentials.signOutDescription"),
        confirmLabel: t("credentials.signOut"),
      }}
      mutation={useSignOutUserMutation(user)}
    />
  );
}

function DetachRow({ user, identifier }: UserProps & { identifier: string }) {
  const { t } = useTranslation();
  const formattedIdentifier = formatIdentifier(identifier);
  return (
    <ConfirmedActionRow
      icon="link-off"
      tone="neutral"
      title={t(identifier.includes("@") ? "credentials.detachEmail" : "credentials.detachPhone")}
      subtitle={formattedIdentifier}
      confirmation={{
        title: t("credentials.detachTitle", { identifier: formattedIdentifier }),
        description: t("credentials.detachDescription", { name: user.name }),
        confirmLabel: t("credentials.detach"),
      }}
      mutation={useDetachIdentifierMutation(user.id, identifier)}
    >
      {user.signInIdentifiers.length === 1 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t(
            isManagedRole(user.role) ? "credentials.lastOfStaff" : "credentials.lastIdentifier",
          )}
        />
      )}
    </ConfirmedActionRow>
  );
}

export function CredentialActions({ user }: UserProps) {
  const { t } = useTranslation();
  if (user.signInIdentifiers.length === 0) return null;
  return (
    <>
      <GroupTitle title={t("credentials.title")} />
      <RowGroup>
        {isManagedRole(user.role) && user.status === "verified" && <StaffCodeRow user={user} />}
        {user.sessionCount > 0 && <SignOutRow user={user} />}
        {user.signInIdentifiers.map((identifier) => (
          <DetachRow key={identifier} user={user} identifier={identifier} />
        ))}
      </RowGroup>
    </>
  );
}
