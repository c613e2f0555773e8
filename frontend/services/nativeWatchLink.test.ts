import { EventEmitter } from 'node:events';
import { createNativeWatchLink, INBOX_RETRY_DELAY_MS } from './nativeWatchLink';

const CONNECTED = { paired: true, installed: true, reachable: true };

function createFixture(initialMessages: Record<string, string> = {}) {
  const inbox = new Map(Object.entries(initialMessages));
  const emitter = new EventEmitter();
  const nativeModule = {
    getInboxMessages: jest.fn(async () => [...inbox].map(([id, json]) => ({ id, json }))),
    removeInboxMessage: async (id: string) => void inbox.delete(id),
    sendDogs: jest.fn().mockResolvedValue(undefined),
    getStatus: jest.fn(async () => ({ ...CONNECTED })),
    addListener(eventName: string, listener: () => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  const handler = jest.fn().mockResolvedValue(undefined);
  return { inbox, emitter, nativeModule, handler, link: createNativeWatchLink(nativeModule) };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('onMessage', () => {
  it('delivers the messages that arrived before JavaScript started, oldest first', async () => {
    const { link, handler, inbox } = createFixture({ a: 'first', b: 'second' });
    link.onMessage(handler);
    await flushPromises();
    expect(handler.mock.calls).toEqual([['first'], ['second']]);
    expect(inbox.size).toBe(0);
  });

  it('keeps a message in the inbox while the handler is pending', async () => {
    const { link, inbox } = createFixture({ a: 'first' });
    link.onMessage(() => new Promise(() => undefined));
    await flushPromises();
    expect(inbox.size).toBe(1);
  });

  it('delivers each message once when another arrives during a drain', async () => {
    const { link, handler, inbox, emitter } = createFixture({ a: 'first' });
    handler.mockImplementationOnce(async () => {
      inbox.set('b', 'second');
      emitter.emit('onInboxChange');
    });
    link.onMessage(handler);
    await flushPromises();
    expect(handler.mock.calls).toEqual([['first'], ['second']]);
  });

  it('continues past a message that the handler rejects', async () => {
    const { link, handler, inbox } = createFixture({ a: 'first', b: 'second' });
    handler.mockRejectedValueOnce(new Error('Disk full'));
    link.onMessage(handler);
    await flushPromises();
    expect([...inbox.keys()]).toEqual(['a']);
  });

  it('retries a rejected message', async () => {
    const { link, handler } = createFixture({ a: 'first' });
    handler.mockRejectedValueOnce(new Error('Disk full'));
    link.onMessage(handler);
    await jest.advanceTimersByTimeAsync(INBOX_RETRY_DELAY_MS);
    expect(handler.mock.calls).toEqual([['first'], ['first']]);
  });

  it('retries after the inbox fails to read', async () => {
    const { link, handler, nativeModule } = createFixture({ a: 'first' });
    nativeModule.getInboxMessages.mockRejectedValueOnce(new Error('I/O error'));
    link.onMessage(handler);
    await jest.advanceTimersByTimeAsync(INBOX_RETRY_DELAY_MS);
    expect(handler.mock.calls).toEqual([['first']]);
  });

  it('delivers nothing after unsubscribing', async () => {
    const { link, handler } = createFixture({ a: 'first' });
    const unsubscribe = link.onMessage(handler);
    unsubscribe();
    await flushPromises();
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('status', () => {
  it('notifies listeners when the native status changes', async () => {
    const { link, nativeModule, emitter } = createFixture();
    await flushPromises();
    const listener = jest.fn();
    link.onStatusChange(listener);
    nativeModule.getStatus.mockResolvedValue({ ...CONNECTED, reachable: false });
    emitter.emit('onStatusChange');
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(link.status()).toEqual({ ...CONNECTED, reachable: false });
  });

  it('returns the same object while the status is unchanged', async () => {
    const { link, emitter } = createFixture();
    await flushPromises();
    const previousStatus = link.status();
    emitter.emit('onStatusChange');
    await flushPromises();
    expect(link.status()).toBe(previousStatus);
  });
});

describe('sendDogs', () => {
  it('sends the list as one JSON string', () => {
    const { link, nativeModule } = createFixture();
    link.sendDogs([{ id: 'dog-1', name: 'Fern' }]);
    expect(nativeModule.sendDogs).toHaveBeenCalledWith('[{"id":"dog-1","name":"Fern"}]');
  });
});
