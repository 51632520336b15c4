/** The one setting that a phone build needs. A release build never talks plain HTTP. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address)
    throw new Error('This copy of the app was built without a server address, so it works only on its own.');
  if (!__DEV__ && !address.startsWith('https://')) throw new Error('The server address must start with https://.');
  return address;
}
