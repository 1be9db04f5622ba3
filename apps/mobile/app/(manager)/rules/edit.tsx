export { RulesEditorScreen as default } from "@/features/rules/rules-editor-screen";
