// Set E2E_PORT to run beside another checkout's tests.
export const SITE_PORT = Number(process.env.E2E_PORT ?? 4173);
export const RELAY_SITE_PORT = SITE_PORT + 1;
export const RELAY_PORT = SITE_PORT + 2;
