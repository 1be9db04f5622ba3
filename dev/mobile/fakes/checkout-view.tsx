import { useEffect } from "react";

import type { CheckoutViewProps } from "@/lib/device-services";

/** A page cannot read the address of a cross-origin frame, so the frame posts `returnUrl`. */
export function FakeCheckoutView({ url, returnUrl, onReturn }: CheckoutViewProps) {
  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent<unknown>) => {
      if (typeof data === "string" && data.startsWith(returnUrl)) onReturn();
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [returnUrl, onReturn]);

  return <iframe title="Checkout" src={url} style={{ flex: 1, border: 0 }} />;
}
