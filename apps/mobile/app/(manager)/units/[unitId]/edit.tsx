export { UnitRenameScreen as default } from "@/features/units/unit-form-screen";
