/** The server that sent the page. */
export const serverAddress = (): string => location.origin;
