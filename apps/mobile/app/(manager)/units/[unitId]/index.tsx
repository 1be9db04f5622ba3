export { UnitScreen as default } from "@/features/units/unit-screen";
