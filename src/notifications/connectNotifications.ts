import { InfiniteQueryObserver, QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { ApiError, isNetworkError } from '../api/errors';
import { getEventQuery, getOwnEventsQuery } from '../api/events';
import { limits } from '../api/generated/limits';
import { getPreferencesQuery, notificationKeys } from '../api/notifications';
import { getPageItems } from '../api/pagination';
import type { RealtimeClient } from '../realtime/realtimeClient';
import type { Services } from '../services';
import { isAlertEnabled, toPushMessage } from './messages';
import { listReminders, replaceReminders } from './reminders';

const PREFETCHED_EVENT_COUNT = 5;

interface NotificationDependencies {
  services: Pick<Services, 'clock' | 'crashReporter' | 'lifecycle' | 'push'>;
  api: ApiClient;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  userId: string;
}

/** Returns a function that runs tasks one at a time. The next connection repeats a failed request. */
function createTaskRunner({ crashReporter }: NotificationDependencies['services']) {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task: () => Promise<unknown>) =>
    (lastTask = lastTask.then(task).catch(error => {
      if (!isNetworkError(error) && !(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
    }));
}

/** Shows each stored notification once, then acknowledges it. Returns the disposer. */
export function connectNotificationDelivery(dependencies: NotificationDependencies): () => void {
  const { services, api, queryClient, realtime } = dependencies;
  const runTask = createTaskRunner(services);
  // The server lists a notification again if its acknowledgement was lost.
  const shownIds = new Set<string>();
  let isDisposed = false;

  async function deliverPage(): Promise<void> {
    const { items, nextCursor } = await api.get('/me/notifications', {
      query: { undelivered: true, limit: limits.pageSize.max },
    });
    if (items.length === 0) {
      return;
    }
    const preferences = await queryClient.fetchQuery(getPreferencesQuery(api));
    for (const item of [...items].reverse()) {
      if (!isDisposed && !shownIds.has(item.id) && isAlertEnabled(item, preferences)) {
        await services.push.showLocal(toPushMessage(item));
        shownIds.add(item.id);
      }
    }
    const ids = items.map(item => item.id);
    await api.patch('/me/notifications', { body: { ids, state: 'delivered' } });
    if (nextCursor) {
      await deliverPage();
    }
  }

  function deliverNotifications() {
    void queryClient.invalidateQueries({ queryKey: notificationKeys.list });
    void runTask(deliverPage);
  }

  function registerDevice() {
    void runTask(async () => api.post('/me/devices', { body: await services.push.register() }));
  }

  const subscriptions = [
    realtime.on('notification:new', deliverNotifications),
    realtime.onConnect(deliverNotifications),
    realtime.onConnect(registerDevice),
    services.lifecycle.subscribe(isForeground => isForeground && deliverNotifications()),
  ];
  return () => {
    isDisposed = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

/** Keeps the phone's reminders in step with the user's events. The disposer removes them all. */
export function connectReminders(dependencies: NotificationDependencies): () => Promise<unknown> {
  const { services, api, queryClient, userId } = dependencies;
  const runTask = createTaskRunner(services);
  const eventsObserver = new InfiniteQueryObserver(queryClient, {
    ...getOwnEventsQuery(api),
    notifyOnChangeProps: ['data'],
  });
  const preferencesObserver = new QueryObserver(queryClient, {
    ...getPreferencesQuery(api),
    notifyOnChangeProps: ['data'],
  });

  function updateReminders() {
    const eventPages = eventsObserver.getCurrentResult().data;
    const preferences = preferencesObserver.getCurrentResult().data;
    if (eventPages && preferences) {
      const reminders = listReminders(getPageItems(eventPages), {
        userId,
        leadMin: preferences.reminderLeadMin,
        nowMs: services.clock.getTimeMs(),
      });
      void runTask(() => replaceReminders(services.push, reminders));
    }
  }

  /** A reminder opens its event, possibly at a meeting point without signal. */
  function prefetchEvents() {
    const events = getPageItems(eventsObserver.getCurrentResult().data);
    for (const { id } of events.slice(0, PREFETCHED_EVENT_COUNT)) {
      void queryClient.prefetchQuery(getEventQuery(api, id));
    }
  }

  const subscriptions = [
    eventsObserver.subscribe(prefetchEvents),
    eventsObserver.subscribe(updateReminders),
    preferencesObserver.subscribe(updateReminders),
  ];
  // Android drops an app's alarms when it is force-stopped.
  updateReminders();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    return runTask(() => replaceReminders(services.push, []));
  };
}
