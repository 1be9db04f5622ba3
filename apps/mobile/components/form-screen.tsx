import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type PropsWithChildren, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "./screen";
import { ScrollBody } from "./scroll-body";
import { StackHeader } from "./stack-header";
import { Button } from "./ui/button";
import { ConfirmSheet } from "./ui/confirm-sheet";

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean };
}

/** A modal form with a submit button above the keyboard. It asks before it discards input. */
export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isDirty,
  mutation,
  children,
}: FormScreenProps) {
  return (
    <Screen
      header={<StackHeader title={title} navigation="close" />}
      footer={<Button label={submitLabel} isBusy={mutation.isPending} onPress={onSubmit} />}
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard hasUnsavedInput={isDirty && !mutation.isPending && !mutation.isSuccess} />
    </Screen>
  );
}

export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  // A fast response can navigate away before the form has rendered as saved.
  useEffect(() => {
    if (blockedAction && !hasUnsavedInput) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedInput, navigation]);

  if (!blockedAction || !hasUnsavedInput) return null;
  return (
    <ConfirmSheet
      title={t("discard.title")}
      description={t("discard.description")}
      confirmLabel={t("discard.confirm")}
      closeLabel={t("discard.keepEditing")}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
