import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps, ButtonRow } from "@/components/ui/button";
import { getApiError } from "@/lib/api/errors";
import type { EntryRequestAnswer, EntryRequestResponse } from "@/lib/api/types";

import { getPromptPath } from "./navigation";
import { useAnswerMutation } from "./queries";

interface AnswerButtonsProps {
  request: EntryRequestResponse;
  layout: "card" | "prompt";
}

export function AnswerButtons({ request, layout }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const isPrompt = layout === "prompt";
  const mutation = useAnswerMutation({
    // A card disappears once its request is answered, whereas the prompt shows the outcome.
    successMessage: isPrompt ? undefined : t("entryRequests.answerSent"),
    handleError: (error) => {
      if (getApiError(error)?.code === "entryRequestResolved" && !isPrompt)
        router.push(getPromptPath(request.id));
      return false;
    },
  });

  function getButtonProps(answer: EntryRequestAnswer): Omit<ButtonProps, "label"> {
    const isSending =
      mutation.isPending &&
      mutation.variables.status === answer.status &&
      mutation.variables.leaveAtGate === answer.leaveAtGate;
    return {
      size: isPrompt ? "medium" : "small",
      isBusy: isSending,
      isDisabled: mutation.isPending && !isSending,
      onPress: () => mutation.mutate({ requestId: request.id, ...answer }),
    };
  }

  return (
    <>
      {isPrompt && request.visitorKind === "delivery" && (
        <Button
          {...getButtonProps({ status: "declined", leaveAtGate: true })}
          label={t("entryRequests.leaveAtGate")}
          icon="inventory-2"
          variant="link"
        />
      )}
      <ButtonRow>
        <Button
          {...getButtonProps({ status: "declined" })}
          label={t("entryRequests.decline")}
          icon={isPrompt ? "close" : undefined}
          variant="secondary"
        />
        <Button
          {...getButtonProps({ status: "approved" })}
          label={t("entryRequests.approve")}
          icon={isPrompt ? "check" : undefined}
          variant="success"
        />
      </ButtonRow>
    </>
  );
}
