import { createInMemoryAccounts } from './accounts';
import { createInMemoryEvents } from './events';
import { createInMemoryNotifications } from './notifications';
import { createInMemoryPlaces } from './places';
import { createInMemoryCommunity } from './community';
import { createInMemoryRoutes } from './routes';
import { createInMemoryMedia, createInMemoryWalks } from './walks';

/** Each resource holds its stored rows and its handlers. None repeats the server's rules. */
export function createInMemoryResources() {
  const accounts = createInMemoryAccounts();
  return {
    accounts,
    events: createInMemoryEvents(accounts),
    notifications: createInMemoryNotifications(),
    places: createInMemoryPlaces(),
    community: createInMemoryCommunity(accounts),
    routes: createInMemoryRoutes(accounts),
    media: createInMemoryMedia(),
    walks: createInMemoryWalks(accounts.user.id),
  };
}
