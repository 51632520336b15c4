/** React Navigation handles a phone's Back by itself. `goBack` answers false where there is no screen to go back to. */
export function onBrowserBack(_goBack: () => boolean): () => void {
  return () => undefined;
}
