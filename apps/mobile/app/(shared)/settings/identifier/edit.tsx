export { IdentifierFormScreen as default } from "@/features/settings/identifier-form-screen";
