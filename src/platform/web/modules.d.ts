declare module 'virtual:icon-paths' {
  /** SVG path data by icon name, for the icons that the source names. */
  const paths: Record<string, string>;
  export default paths;
}

declare module '*.wav?url' {
  const url: string;
  export default url;
}

declare module '*.css';
