// Metro turns each asset import into a module id.
declare module "*.webp" {
  const moduleId: number;
  export default moduleId;
}
declare module "*.png" {
  export { default } from "*.webp";
}
declare module "*.ttf" {
  export { default } from "*.webp";
}
