// Expo's declarations widen every environment variable to `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
