export const SITE_PORT = 4173;
export const RELAY_SITE_PORT = 4174;
export const RELAY_PORT = 4175;
