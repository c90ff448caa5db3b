/** The addresses of this run's servers. Global setup passes the ports through the environment. */
export const getApiUrl = () => `http://127.0.0.1:${process.env.API_PORT}`;
export const getInboxUrl = () => `http://127.0.0.1:${process.env.INBOX_PORT}`;
export const getPreviewUrl = () =>
  `http://127.0.0.1:${process.env.PREVIEW_PORT}/`;
