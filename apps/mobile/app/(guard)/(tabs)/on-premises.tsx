export { OnPremisesScreen as default } from "@/features/entries/on-premises-screen";
