declare module '*.css';

declare module '*.bin' {
  const assetModule: number;
  export default assetModule;
}
