export { SignedInStack as default } from "@/providers/signed-in-stack";
