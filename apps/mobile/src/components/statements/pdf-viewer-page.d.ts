/** The asset that metro.config.js generates: an id on a phone, an address in a browser. */
declare module 'pdf-viewer-page' {
  const asset: number | string;
  export default asset;
}
