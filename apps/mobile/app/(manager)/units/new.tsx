export { UnitFormScreen as default } from "@/features/units/unit-form-screen";
