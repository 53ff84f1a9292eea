/// <reference types="expo/types" />

/** Metro turns a bundled file into a handle that Image and expo-asset understand. */
declare module "*.png" {
  const asset: number;
  export default asset;
}

declare module "*.wasm" {
  const asset: number;
  export default asset;
}
