import { openDatabase } from '../../database/openDatabase';
import type { Services } from '../../services';
import { createStores } from '../createStores';
import type { AppData } from '../stores';

/** Opens the database and loads what the first screen shows. A failure leaves the file as it is. */
export async function loadAppData(services: Services): Promise<AppData> {
  const connection = await services.openSqliteConnection();
  try {
    const database = await openDatabase(connection);
    const stores = createStores(services, database);
    await stores.settings.getState().loadSettings();
    await stores.history.getState().loadChecks();
    return { database, stores };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
