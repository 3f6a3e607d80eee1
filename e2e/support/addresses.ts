/** globalSetup.ts sets both variables before Playwright starts its workers. */
export const API_URL = process.env.E2E_API_URL;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL;

/** The real server, for the helpers in dev/testing/seeding. */
export const server = {httpDefaults: {baseURL: API_URL}};
