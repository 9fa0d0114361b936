import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import { createRetrySchedule } from './retrySchedule';
import { createUploadPhotos, type SendPhoto } from './uploadPhotos';
import { getRefusalReason } from './uploadRefusal';
import { createUploadStorage } from './uploadStorage';
import type {
  UploadHandler,
  UploadHandlers,
  UploadItem,
  UploadQueue,
  UploadQueueState,
} from './uploadTypes';

interface UploadQueueOptions<Payloads> {
  services: Pick<Services, 'clock' | 'connectivity' | 'crashReporter' | 'files' | 'lifecycle'>;
  /** Private to one user. */
  directory: string;
  handlers: UploadHandlers<Payloads>;
  sendPhoto: SendPhoto;
}

/**
 * Sends one item at a time, oldest first. An item reaches memory only after it is on disk, and
 * leaves the disk only after the server has confirmed it. Items are immutable, so comparing
 * identities shows whether one was edited or discarded while its request was in flight.
 */
export function createUploadQueue<Payloads>({
  services,
  directory,
  handlers,
  sendPhoto,
}: UploadQueueOptions<Payloads>): UploadQueue<Payloads> {
  const { clock, connectivity, crashReporter, files, lifecycle } = services;
  const handlersByKind: Partial<Record<string, UploadHandler<unknown>>> = handlers;
  const store = createStore<UploadQueueState>(() => ({ items: [], delayedIds: [] }));
  const storage = createUploadStorage(files, `${directory}/items`);
  const photos = createUploadPhotos(files, `${directory}/photos`, sendPhoto);
  const retrySchedule = createRetrySchedule(delayedIds => store.setState({ delayedIds }));
  const refusalListeners = new Set<(item: UploadItem) => void>();
  const loading = loadItems().catch(crashReporter.reportError);
  let lastChange = loading;
  let isOnline = false;
  let isSending = false;
  let isDisposed = false;

  const getItems = () => store.getState().items;
  const findItem = (id: string) => getItems().find(item => item.id === id);
  const isCurrent = (item: UploadItem) => !isDisposed && getItems().includes(item);

  async function loadItems() {
    const { items, errors } = await storage.loadItems();
    store.setState({ items });
    errors.forEach(error => crashReporter.reportError(error));
    // An unreadable item may own any of the photos.
    if (errors.length === 0) {
      await photos.removeAllExcept(items.flatMap(item => item.photos));
    }
  }

  /** Runs changes one at a time, after loading. */
  function serialize<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = lastChange.then(change);
    lastChange = result.then(
      () => {},
      () => {},
    );
    return result;
  }

  async function saveItem(item: UploadItem) {
    await storage.writeItem(item);
    const items = findItem(item.id)
      ? getItems().map(other => (other.id === item.id ? item : other))
      : [...getItems(), item];
    store.setState({ items });
    retrySchedule.reset(item.id);
  }

  async function removeItem({ id }: UploadItem) {
    await storage.removeItem(id);
    store.setState({ items: getItems().filter(item => item.id !== id) });
    retrySchedule.reset(id);
  }

  // Dependants go first, so that an interruption never releases one without its dependency.
  async function discardItem(id: string) {
    for (const dependant of getItems().filter(other => other.dependsOn.includes(id))) {
      await discardItem(dependant.id);
    }
    const item = findItem(id);
    if (item && handlersByKind[item.kind]?.revert) {
      await saveItem({ ...item, status: 'discarded', photos: [], dependsOn: [] });
    } else if (item) {
      await removeItem(item);
    }
  }

  function findSendableItem() {
    const { items, delayedIds } = store.getState();
    return items.find(
      item =>
        item.status !== 'refused' &&
        item.kind in handlersByKind &&
        !delayedIds.includes(item.id) &&
        !item.dependsOn.some(findItem),
    );
  }

  async function sendItem(item: UploadItem) {
    const handler = handlersByKind[item.kind];
    if (item.status === 'discarded') {
      return handler?.revert?.(item.payload);
    }
    for (const [index, photo] of item.photos.entries()) {
      await photos.uploadPhoto(photo, index);
      if (!isCurrent(item)) {
        return;
      }
    }
    await handler?.send(
      item.payload,
      item.photos.map(photo => photo.id),
    );
  }

  async function settleItem(item: UploadItem, refusalReason: string | null) {
    if (!isCurrent(item)) {
      return;
    }
    if (refusalReason === null || item.status === 'discarded') {
      return removeItem(item);
    }
    const draft: UploadItem = { ...item, status: 'refused', refusalReason };
    photos.forgetUploads(item.photos);
    await saveItem(draft);
    refusalListeners.forEach(listener => listener(draft));
  }

  async function attemptItem(item: UploadItem) {
    let refusalReason: string | null = null;
    try {
      await sendItem(item);
    } catch (error) {
      refusalReason = getRefusalReason(error);
      if (refusalReason === null) {
        throw error;
      }
    }
    await serialize(() => settleItem(item, refusalReason));
  }

  async function sendNextItem() {
    const item = isOnline && !isSending && !isDisposed ? findSendableItem() : undefined;
    if (!item) {
      return;
    }
    isSending = true;
    try {
      await attemptItem(item);
    } catch {
      if (isCurrent(item)) {
        retrySchedule.recordFailure(item.id);
      }
    }
    isSending = false;
    void sendNextItem();
  }

  const subscriptions = [
    store.subscribe(() => void sendNextItem()),
    connectivity.subscribe(isNowOnline => {
      isOnline = isNowOnline;
      retrySchedule.resetAll();
    }),
    // Timers do not run reliably in the background.
    lifecycle.subscribe(isForeground => isForeground && retrySchedule.resetAll()),
  ];

  return {
    store,
    waitUntilLoaded: () => loading,
    enqueue: request =>
      serialize(() =>
        saveItem({
          ...request,
          photos: request.photos ?? [],
          dependsOn: request.dependsOn ?? [],
          status: 'pending',
          refusalReason: null,
          createdAtMs: findItem(request.id)?.createdAtMs ?? clock.getTimeMs(),
        }),
      ),
    discard: id => serialize(() => discardItem(id)),
    retry: id =>
      serialize(async () => {
        const item = findItem(id);
        if (item?.status === 'refused') {
          await saveItem({ ...item, status: 'pending', refusalReason: null });
        }
        retrySchedule.reset(id);
      }),
    importPhoto: photo => serialize(() => photos.importPhoto(photo)),
    onRefusal(listener) {
      refusalListeners.add(listener);
      return () => refusalListeners.delete(listener);
    },
    async dispose() {
      isDisposed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      retrySchedule.resetAll();
      await lastChange;
    },
  };
}
