declare module '*.svg' {
  const xml: string;
  export default xml;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
