// Metro turns each asset import into a module id.
declare module "*.webp" {
  const moduleId: number;
  export default moduleId;
}
declare module "*.png" {
  const moduleId: number;
  export default moduleId;
}
declare module "*.ttf" {
  const moduleId: number;
  export default moduleId;
}
