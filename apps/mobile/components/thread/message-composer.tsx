import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiMutation } from "@/hooks/use-api-mutation";
import type { OperationName } from "@/lib/api/invalidation";
import { countCharacters } from "@/lib/validation";

import { DiscardGuard } from "../form-screen";
import { SendButton } from "./send-button";
import type { MessageDraft } from "./thread-message";
import { FieldError } from "../ui/field";
import { TextInput } from "../ui/text-input";

interface MessageComposerProps {
  /** The placeholder and accessible name, for example "Message Tunde". */
  label: string;
  maxLength: number;
  /** Resolves with the stored message. */
  sendMessage: (draft: MessageDraft) => Promise<{ data: { body: string | null } }>;
  invalidates: readonly OperationName[];
}

/** Returns the part of `text` that the server has not stored, such as words typed during a send. */
function getUnsentText(text: string, storedBody: string): string {
  const trimmedText = text.trimStart();
  return trimmedText.startsWith(storedBody)
    ? trimmedText.slice(storedBody.length).trimStart()
    : text;
}

/** Keeps its text and message id until a send succeeds, so that a retry stores one message. */
export function MessageComposer({
  label,
  maxLength,
  sendMessage,
  invalidates,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [messageId, setMessageId] = useState(() => randomUUID());
  const mutation = useApiMutation({
    sendRequest: sendMessage,
    failureMessage: t("thread.sendFailed"),
    invalidates,
    onSuccess: (storedMessage) => {
      setText((currentText) => getUnsentText(currentText, storedMessage.body ?? ""));
      setMessageId(randomUUID());
    },
  });
  const body = text.trim();
  const isTooLong = countCharacters(body) > maxLength;

  return (
    <>
      {isTooLong && <FieldError message={t("validation.tooLong", { count: maxLength })} />}
      <View className="flex-row items-end gap-2">
        <View className="min-h-control flex-1 flex-row items-center rounded-[26px] border border-border-strong bg-surface px-4">
          <TextInput
            aria-label={label}
            placeholder={label}
            value={text}
            onChangeText={setText}
            multiline
            numberOfLines={text === "" ? 1 : undefined}
            // A larger placeholder would wrap and be clipped.
            maxFontSizeMultiplier={1.5}
            className="max-h-32"
          />
        </View>
        <SendButton
          isBusy={mutation.isPending}
          isDisabled={body === "" || isTooLong}
          onPress={() => mutation.mutate({ id: messageId, body })}
        />
      </View>
      <DiscardGuard hasUnsavedInput={body !== "" && !mutation.isPending} />
    </>
  );
}
