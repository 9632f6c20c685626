/** Metro serves a wasm file as an asset. */
declare module '*.wasm' {
  const asset: number | string;
  export default asset;
}
