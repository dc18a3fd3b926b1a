/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.woff2' {
  const assetUrl: string;
  export default assetUrl;
}
