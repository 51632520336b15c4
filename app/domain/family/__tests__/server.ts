import { startTestServer } from '@server/testing/startTestServer';

/** The real server, which the app's own API calls then reach as a development build would. */
export async function startAppServer() {
  const server = await startTestServer();
  Object.assign(globalThis, { __DEV__: true });
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  return server;
}
