export { SignedInStack as default } from "@/providers/signed-in-stack";

export const unstable_settings = { anchor: "(tabs)" };
