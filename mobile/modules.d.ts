declare module "moment/locale/*";

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
