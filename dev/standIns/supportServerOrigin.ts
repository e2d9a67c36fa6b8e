/** The loopback server that `npm run dev` starts on the port after the preview's. */
export const SUPPORT_SERVER_ORIGIN = `http://127.0.0.1:${Number(window.location.port) + 1}`;
