import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

import { useUnblockUserMutation } from "./queries";

export function UnblockButton({ userId, name }: { userId: string; name: string }) {
  const { t } = useTranslation();
  const unblockMutation = useUnblockUserMutation(name);
  return (
    <Button
      label={t("blocks.unblock")}
      accessibilityLabel={t("blocks.unblockNamed", { name })}
      variant="secondary"
      size="small"
      isBusy={unblockMutation.isPending}
      onPress={() => unblockMutation.mutate(userId)}
    />
  );
}
