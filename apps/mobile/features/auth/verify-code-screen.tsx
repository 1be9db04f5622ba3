import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { CodeInput } from "@/components/ui/code-input";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatApiError, isTransientError } from "@/lib/api/errors";
import { formatIdentifier } from "@/lib/phone";
import { CODE_LENGTH } from "@/lib/validation";
import { useSessionStore } from "@/stores/session-store";

import { sendSignInCode, useVerifyCodeMutation } from "./queries";
import { ResendCodeButton } from "./resend-code-button";

export function VerifyCodeScreen() {
  const { t } = useTranslation();
  const identifier = useSessionStore((state) => state.identifier);
  const isLargeText = useIsLargeText();
  const [code, setCode] = useState("");
  const [errorText, setErrorText] = useState<string>();
  const verifyMutation = useVerifyCodeMutation(identifier, {
    handleError: (error) => {
      if (isTransientError(error)) return false;
      setErrorText(formatApiError(error));
      setCode("");
      return true;
    },
  });

  function changeCode(nextCode: string): void {
    if (verifyMutation.isPending) return;
    setCode(nextCode);
    setErrorText(undefined);
    if (nextCode.length === CODE_LENGTH) verifyMutation.mutate(nextCode);
  }

  if (!identifier) return <Redirect href="/sign-in" />;
  return (
    <Screen
      header={<StackHeader title={t("signIn.codeTitle")} />}
      footer={
        <Button
          label={t("common.continue")}
          isBusy={verifyMutation.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyMutation.mutate(code)}
        />
      }
    >
      <ScrollBody>
        <View className="flex-row items-center gap-4 py-4">
          {!isLargeText && <Illustration name="envelope" size={64} />}
          <View className="flex-1">
            <Text>{t("signIn.codeSentTo")}</Text>
            <Text variant="heading">{formatIdentifier(identifier)}</Text>
          </View>
        </View>
        <CodeInput
          label={t("signIn.code")}
          code={code}
          onChange={changeCode}
          error={errorText}
          autoFocus
        />
        <ResendCodeButton sendRequest={() => sendSignInCode(identifier)} />
      </ScrollBody>
    </Screen>
  );
}
