import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {
  createAuthStorage,
  createStorage,
} from '../../../src/services/device/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
});

describe('storage', () => {
  it('keeps the Auth session in a different database from the store', () => {
    createStorage();
    createAuthStorage();

    const [storeName, authName] = createAsyncStorage.mock.calls.flat();
    expect(authName).not.toBe(storeName);
  });

  it('rejects a failed write with storageWriteFailed', async () => {
    createAsyncStorage.mockReturnValue({
      setItem: () => Promise.reject(new Error('SQLITE_FULL')),
    });

    await expect(createStorage().setItem('key', 'value')).rejects.toMatchObject(
      {reason: 'storageWriteFailed'},
    );
  });

  it('rejects a failed read instead of reporting a missing key', async () => {
    createAsyncStorage.mockReturnValue({
      getItem: () => Promise.reject(new Error('SQLITE_CORRUPT')),
    });

    await expect(createStorage().getItem('key')).rejects.toMatchObject({
      code: 'data-loss',
    });
  });
});
