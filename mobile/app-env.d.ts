/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.woff2' {
  const assetUrl: string;
  export default assetUrl;
}

declare module '*.wav' {
  /** An asset id on phones, a URL on the web. */
  const asset: number | string;
  export default asset;
}
