// Metro resolves an imported asset to a module id that expo-asset, expo-font and Image accept.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.ttf' {
  const moduleId: number;
  export default moduleId;
}
