/** The development server runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL is set. */
export const getDevApiUrl = (bundlerHostname: string): string =>
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
