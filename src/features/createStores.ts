import type { Database } from '../database/database';
import type { Services } from '../services';
import { createBlogStore } from './blog/blogStore';
import { createCheckStore } from './check/checkStore';
import { createHistoryStore } from './check/historyStore';
import { createQrStore } from './qr/qrStore';
import { createSettingsStore } from './settings/settingsStore';
import { createNetworkStore } from './shell/networkStore';
import { createToastStore } from './shell/toastStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services, database: Database) {
  const history = createHistoryStore(database);
  return {
    toast: createToastStore(),
    network: createNetworkStore(services),
    settings: createSettingsStore(database),
    history,
    check: createCheckStore({ services, history }),
    qr: createQrStore({ database, services }),
    blog: createBlogStore({ database, services }),
  };
}
