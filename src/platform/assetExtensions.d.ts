declare module '*.html' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.pmtiles' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.tsv' {
  const moduleId: number;
  export default moduleId;
}
