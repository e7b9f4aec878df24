// Not the ports of `npm run dev`, so the tests can run beside it.
export const API_PORT = "4010";
export const APP_PORT = "8091";
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
