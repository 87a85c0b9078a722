import {
  createStorageAdapter,
  ROW_MAX_BYTES,
} from '../../../src/store/persistence/storageAdapter';
import {createFakeStorage} from '../../fakes/fakeStorage';
import {advanceTime, installFakeClock} from '../../support/clock';

installFakeClock();

const WRITE_FAILURE = {reason: 'storageWriteFailed'};

let storage;
let adapter;

beforeEach(() => {
  storage = createFakeStorage();
  adapter = createStorageAdapter(storage, new Map([['session', {id: 1}]]));
});

const delayNextWrite = delayMs => {
  const {setItem} = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await setItem(key, value);
  });
};

it('returns a preloaded row without reading storage', async () => {
  expect(await adapter.getItem('session')).toEqual({id: 1});
  expect(storage.getItem).not.toHaveBeenCalled();
});

it('stores the newest value when an earlier write is slower', async () => {
  delayNextWrite(100);
  adapter.setItem('queue/0', {revision: 1});
  await advanceTime();
  adapter.setItem('queue/0', {revision: 2});
  await advanceTime(100);

  expect(storage.rows.get('queue/0')).toBe('{"revision":2}');
});

it('confirms a write only after it has finished', async () => {
  const onConfirmed = jest.fn();
  delayNextWrite(100);
  adapter.setItem('queue/0', {});
  adapter.confirmWrites('queue').then(onConfirmed);

  await advanceTime(99);
  expect(onConfirmed).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onConfirmed).toHaveBeenCalled();
});

it('rejects the confirmation when one partition cannot be written', async () => {
  storage.failWrites('queue/1');
  await adapter.setItem('queue/0', {});
  await adapter.setItem('queue/1', {});

  await expect(adapter.confirmWrites('queue')).rejects.toMatchObject(
    WRITE_FAILURE,
  );
});

it('confirms a slice although another slice cannot be written', async () => {
  storage.failWrites('cache');
  await adapter.setItem('cache/0', {});
  await adapter.setItem('queue/0', {});

  await expect(adapter.confirmWrites('queue')).resolves.toBeUndefined();
});

it.each([
  ['its own slice', 'templates'],
  ['another slice', 'queue'],
])(
  'retries a failed row on the confirmation of %s',
  async (_title, sliceName) => {
    storage.failWrites();
    await adapter.setItem('templates/0', {revision: 1});
    storage.allowWrites();

    await adapter.confirmWrites(sliceName);
    await advanceTime();

    expect(storage.rows.get('templates/0')).toBe('{"revision":1}');
  },
);

it('keeps the stored row when the new one exceeds the limit in UTF-8 bytes', async () => {
  await adapter.setItem('queue/0', {text: ''});
  await adapter.setItem('queue/0', {text: 'é'.repeat(ROW_MAX_BYTES / 2)});

  await expect(adapter.confirmWrites('queue')).rejects.toMatchObject(
    WRITE_FAILURE,
  );
  expect(storage.rows.get('queue/0')).toBe('{"text":""}');
});

it('drops a write that is made while writes are suspended', async () => {
  await adapter.runWithoutWrites(() => adapter.setItem('queue/0', {}));
  await adapter.setItem('queue/1', {});

  expect([...storage.rows.keys()]).toEqual(['queue/1']);
});

it('waits for a write in flight before it clears storage', async () => {
  delayNextWrite(100);
  adapter.setItem('queue/0', {});
  await advanceTime();
  adapter.clear();
  await advanceTime(100);

  expect(storage.rows.size).toBe(0);
});

it('does not retry a failed row after storage was cleared', async () => {
  storage.failWrites();
  await adapter.setItem('queue/0', {});
  storage.allowWrites();
  await adapter.clear();
  await adapter.confirmWrites('queue');

  expect(storage.rows.size).toBe(0);
});
