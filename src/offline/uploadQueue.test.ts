import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { ApiError, NetworkError, StorageError } from '../api/errors';
import { createUploadQueue } from './uploadQueue';

const PICKED_PHOTO = { uri: 'file:///tmp/ducks.jpg', mimeType: 'image/jpeg' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startQueue({ disk, isOnline = true, directory = 'user' } = {}) {
  const device = createFakeDevice({ disk, settings: { isOnline } });
  const send = jest.fn(async () => {});
  const revert = jest.fn(async () => {});
  const sendPhoto = jest.fn(async () => {});
  const handlers = { walk: { send, revert } };
  const queue = createUploadQueue({ services: device.services, directory, handlers, sendPhoto });
  await queue.waitUntilLoaded();
  return {
    ...{ device, queue, send, revert, sendPhoto },
    enqueue: (id, options) =>
      queue.enqueue({ id, kind: 'walk', payload: { title: id }, ...options }),
    getItems: () => queue.store.getState().items,
    listSentTitles: () => send.mock.calls.map(([payload]) => payload.title),
    goOnline: () => device.settings.setState({ isOnline: true }),
  };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const createApiError = status => new ApiError(status, 'scripted', 'Title is required.');

/** Makes the next call wait until the returned function is called. */
function suspendNextCall(mock) {
  let resume;
  mock.mockImplementationOnce(() => new Promise(resolve => (resume = resolve)));
  return async () => {
    resume();
    await flushPromises();
  };
}

describe('sending', () => {
  test('waits for a connection', async () => {
    const { enqueue, goOnline, send, getItems } = await startQueue({ isOnline: false });
    await enqueue('a');
    await flushPromises();
    expect(send).not.toHaveBeenCalled();
    goOnline();
    await flushPromises();
    expect(getItems()).toEqual([]);
  });

  test('sends a photo once, before the items that share it', async () => {
    const { queue, enqueue, send, sendPhoto } = await startQueue();
    const photo = await queue.importPhoto(PICKED_PHOTO);
    const resume = suspendNextCall(sendPhoto);
    await enqueue('a', { photos: [photo] });
    await enqueue('b', { photos: [photo] });
    await flushPromises();
    expect(send).not.toHaveBeenCalled();
    await resume();
    expect(sendPhoto).toHaveBeenCalledTimes(1);
    expect(send.mock.calls.map(([, photoIds]) => photoIds)).toEqual([[photo.id], [photo.id]]);
  });

  test('lets a failing item hold back only its dependants', async () => {
    const { enqueue, send, listSentTitles } = await startQueue();
    send.mockRejectedValueOnce(createApiError(500));
    await enqueue('walk');
    await enqueue('route', { dependsOn: ['walk'] });
    await enqueue('review');
    await jest.advanceTimersByTimeAsync(2000);
    expect(listSentTitles()).toEqual(['walk', 'review', 'walk', 'route']);
  });

  test.each([401, 408, 429, 500, 503])('retries after a %i', async status => {
    const { enqueue, send, getItems } = await startQueue();
    send.mockRejectedValueOnce(createApiError(status));
    await enqueue('a');
    await jest.advanceTimersByTimeAsync(2000);
    expect(send).toHaveBeenCalledTimes(2);
    expect(getItems()).toEqual([]);
  });

  test('backs off to at most one attempt in 150 s', async () => {
    const { enqueue, send } = await startQueue();
    send.mockRejectedValue(new NetworkError('timeout'));
    await enqueue('a');
    await jest.advanceTimersByTimeAsync(600_000);
    send.mockClear();
    await jest.advanceTimersByTimeAsync(600_000);
    expect([2, 3, 4]).toContain(send.mock.calls.length);
  });
});

describe('a refusal', () => {
  async function startWithRefusedItem() {
    const context = await startQueue();
    context.send.mockRejectedValueOnce(createApiError(400));
    await context.enqueue('a');
    await flushPromises();
    return context;
  }

  test('leaves a draft with its reason, which a relaunch keeps and does not send', async () => {
    const { device } = await startWithRefusedItem();
    const { getItems, send } = await startQueue({ disk: device.disk });
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getItems()).toMatchObject([{ status: 'refused', refusalReason: 'Title is required.' }]);
    expect(send).not.toHaveBeenCalled();
  });

  test('is sent again once it is edited', async () => {
    const { enqueue, listSentTitles } = await startWithRefusedItem();
    await enqueue('a', { payload: { title: 'edited' } });
    await flushPromises();
    expect(listSentTitles()).toEqual(['a', 'edited']);
  });

  test('names the photo whose file is missing', async () => {
    const { enqueue, getItems } = await startQueue();
    await enqueue('a', { photos: [{ id: 'p', path: 'missing.jpg', mimeType: 'image/jpeg' }] });
    await flushPromises();
    expect(getItems()[0].refusalReason).toMatch(/^Photo 1 is no longer on this phone/);
  });
});

describe('a change during an upload', () => {
  test('sends an edit after the request in flight', async () => {
    const { enqueue, send, listSentTitles } = await startQueue();
    const resume = suspendNextCall(send);
    await enqueue('a');
    await enqueue('a', { payload: { title: 'edited' } });
    await resume();
    expect(listSentTitles()).toEqual(['a', 'edited']);
  });

  test('reverts a discarded item after the request in flight', async () => {
    const { queue, enqueue, send, revert } = await startQueue();
    const resume = suspendNextCall(send);
    await enqueue('a');
    await queue.discard('a');
    expect(revert).not.toHaveBeenCalled();
    await resume();
    expect(revert).toHaveBeenCalledWith({ title: 'a' });
  });

  test('never sends an item that is discarded while its photo uploads', async () => {
    const { queue, enqueue, send, sendPhoto } = await startQueue();
    const resume = suspendNextCall(sendPhoto);
    await enqueue('a', { photos: [await queue.importPhoto(PICKED_PHOTO)] });
    await flushPromises();
    await queue.discard('a');
    await resume();
    expect(send).not.toHaveBeenCalled();
  });

  test('discards the dependants of a discarded item', async () => {
    const { queue, enqueue, goOnline, send, getItems } = await startQueue({ isOnline: false });
    await enqueue('walk');
    await enqueue('route', { dependsOn: ['walk'] });
    await queue.discard('walk');
    goOnline();
    await flushPromises();
    expect(send).not.toHaveBeenCalled();
    expect(getItems()).toEqual([]);
  });
});

describe('storage', () => {
  async function startWithQueuedItem() {
    const context = await startQueue({ isOnline: false });
    await context.enqueue('a', { photos: [await context.queue.importPhoto(PICKED_PHOTO)] });
    return context;
  }
  const relaunch = ({ disk }, options) => startQueue({ disk, isOnline: false, ...options });

  test('falls back on the previous generation after a truncated write', async () => {
    const { device } = await startWithQueuedItem();
    await device.services.files.writeText('user/items/a.2.json', '{"version":1,"item":{"id');
    expect((await relaunch(device)).getItems()).toMatchObject([{ payload: { title: 'a' } }]);
  });

  test('leaves the file and photos of an unknown format version untouched', async () => {
    const { device } = await startWithQueuedItem();
    await device.services.files.writeText('user/items/a.1.json', '{"version":99}');
    const entries = new Map(device.disk.entries);
    await relaunch(device);
    expect(device.disk.entries).toEqual(entries);
  });

  test('rejects an edit on a full disk and keeps the item', async () => {
    const { device, enqueue, getItems } = await startWithQueuedItem();
    device.settings.setState({ isDiskFull: true });
    await expect(enqueue('a', { payload: { title: 'edited' } })).rejects.toThrow(StorageError);
    expect(getItems()).toMatchObject([{ payload: { title: 'a' } }]);
  });

  test('deletes at launch the photos that no item uses', async () => {
    const { device, queue, getItems } = await startWithQueuedItem();
    await queue.importPhoto(PICKED_PHOTO);
    await relaunch(device);
    const names = await device.services.files.listDirectory('user/photos');
    expect(names).toEqual([`${getItems()[0].photos[0].id}.jpg`]);
  });

  test('shows another user none of the items', async () => {
    const { device } = await startWithQueuedItem();
    expect((await relaunch(device, { directory: 'other' })).getItems()).toEqual([]);
  });
});
