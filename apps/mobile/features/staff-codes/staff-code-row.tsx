import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { MenuRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { StaffCodeResponse, UserResponse } from "@/lib/api/types";
import { formatIdentifier } from "@/lib/phone";
import { formatPasscode } from "@/lib/text-format";

import { useIssueStaffCodeMutation } from "./queries";

function StaffCodeCard({ code, expiresAt }: StaffCodeResponse) {
  const { t } = useTranslation();
  const time = useEstateTime().formatTime(expiresAt);
  return (
    <Card className="items-center">
      <Illustration name="key" size={56} />
      <Text variant="display" color="accent-text" selectable className="tracking-[3px]">
        {formatPasscode(code)}
      </Text>
      <Text variant="secondary">{t("staffCodes.validity", { time })}</Text>
    </Card>
  );
}

export function StaffCodeRow({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { data: staffCode, isPending, mutate, reset } = useIssueStaffCodeMutation(user.id);
  const identifier = formatIdentifier(user.signInIdentifiers[0] ?? "");
  return (
    <>
      <MenuRow
        icon="vpn-key"
        title={t("staffCodes.issue")}
        subtitle={t("staffCodes.issueHint")}
        onPress={mutate}
      />
      {(isPending || staffCode) && (
        <Sheet title={t("staffCodes.title", { name: user.name })} onClose={reset}>
          {staffCode ? <StaffCodeCard {...staffCode} /> : <CardsSkeleton heights={[178]} />}
          <Text>{t("staffCodes.instructions", { identifier })}</Text>
          <Button label={t("common.done")} onPress={reset} />
        </Sheet>
      )}
    </>
  );
}
