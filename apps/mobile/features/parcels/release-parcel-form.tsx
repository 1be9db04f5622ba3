import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CodeInput } from "@/components/ui/code-input";
import { formatApiError, getApiError } from "@/lib/api/errors";
import { CODE_LENGTH } from "@/lib/validation";

import { useReleaseParcelMutation } from "./queries";

export function ReleaseParcelForm({ parcelId }: { parcelId: string }) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const releaseMutation = useReleaseParcelMutation(parcelId, {
    handleError: (error) => {
      const errorCode = getApiError(error)?.code;
      if (errorCode !== "collectionCodeWrong" && errorCode !== "collectionCodeLocked") return false;
      setCode("");
      setErrorMessage(formatApiError(error));
      return true;
    },
  });

  function submitCode(): void {
    if (code.length < CODE_LENGTH) {
      setErrorMessage(t("parcels.codeIncomplete"));
    } else {
      releaseMutation.mutate(code);
    }
  }

  return (
    <View className="gap-3">
      <CodeInput
        label={t("parcels.collectionCode")}
        hint={t("parcels.releaseHint")}
        error={errorMessage}
        code={code}
        onChange={(typedCode) => {
          setCode(typedCode);
          setErrorMessage(undefined);
        }}
      />
      <Button
        label={t("parcels.release")}
        isBusy={releaseMutation.isPending}
        onPress={submitCode}
      />
    </View>
  );
}
