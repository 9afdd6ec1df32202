// Expo declares every other key of `process.env` as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: Uppercase<string>]: string | undefined;
  }
}
