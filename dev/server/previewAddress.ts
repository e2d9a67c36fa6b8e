/** The support server listens on the next port. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
