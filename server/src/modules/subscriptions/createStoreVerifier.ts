import type { StoreConfig } from './config.js';
import { createAppStoreClient } from './stores/appStoreClient.js';
import { createGooglePlayClient } from './stores/googlePlayClient.js';
import type { StoreVerifier } from './storeVerifier.js';

/** Throws if only some of `variableNames` are set, so that incomplete credentials fail at startup. */
function createDisabledClient(config: StoreConfig, variableNames: (keyof StoreConfig)[]): StoreVerifier {
  const missingNames = variableNames.filter((name) => config[name] === undefined);
  const message = `Missing store credentials: ${missingNames.join(', ')}`;
  if (missingNames.length < variableNames.length) {
    throw new Error(message);
  }
  const rejectRequest = (): Promise<never> => Promise.reject(new Error(message));
  return { fetchSubscription: rejectRequest, acknowledgeSubscription: rejectRequest };
}

function configureAppStore(config: StoreConfig): StoreVerifier {
  const { APP_STORE_ISSUER_ID: issuerId, APP_STORE_KEY_ID: keyId, APP_STORE_PRIVATE_KEY: privateKey } = config;
  if (!issuerId || !keyId || !privateKey) {
    return createDisabledClient(config, ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY']);
  }
  return createAppStoreClient({
    productionUrl: config.APP_STORE_API_URL,
    sandboxUrl: config.APP_STORE_SANDBOX_API_URL,
    timeoutMs: config.STORE_TIMEOUT_MS,
    issuerId,
    keyId,
    privateKey,
  });
}

function configureGooglePlay(config: StoreConfig): StoreVerifier {
  const { GOOGLE_PLAY_CLIENT_EMAIL: clientEmail, GOOGLE_PLAY_PRIVATE_KEY: privateKey } = config;
  if (!clientEmail || !privateKey) {
    return createDisabledClient(config, ['GOOGLE_PLAY_CLIENT_EMAIL', 'GOOGLE_PLAY_PRIVATE_KEY']);
  }
  return createGooglePlayClient({
    apiUrl: config.GOOGLE_PLAY_API_URL,
    tokenUrl: config.GOOGLE_PLAY_TOKEN_URL,
    timeoutMs: config.STORE_TIMEOUT_MS,
    clientEmail,
    privateKey,
  });
}

export function createStoreVerifier(config: StoreConfig): StoreVerifier {
  const clients = { apple: configureAppStore(config), google: configureGooglePlay(config) };
  return {
    fetchSubscription: (purchase) => clients[purchase.store].fetchSubscription(purchase),
    acknowledgeSubscription: (subscription) => clients[subscription.store].acknowledgeSubscription(subscription),
  };
}
