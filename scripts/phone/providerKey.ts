/** Stands for the relay's key while bundling, so that a leak shows with no real key at hand. */
export const DECOY_PROVIDER_KEY = 'decoy-provider-key-5f1c9e';
