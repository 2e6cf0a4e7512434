import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keyValueStorage } from '../key-value-storage.adapter';

jest.mock('@react-native-async-storage/async-storage', () => {
  const database = { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() };
  return { createAsyncStorage: () => database };
});

const database = jest.mocked(createAsyncStorage('kilopost'));

beforeEach(() => jest.resetAllMocks());

it('starts a call only after a slower earlier write has finished', async () => {
  const finishedCalls: string[] = [];
  database.setItem.mockImplementation(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve));
    finishedCalls.push(`set ${key} ${value}`);
  });
  database.removeItem.mockImplementation(async key => void finishedCalls.push(`remove ${key}`));

  await Promise.all([
    keyValueStorage.setItem('outbox', '[]'),
    keyValueStorage.removeItem('outbox'),
  ]);

  expect(finishedCalls).toEqual(['set outbox []', 'remove outbox']);
});

it('rejects a failed write without blocking later calls', async () => {
  database.setItem.mockRejectedValue(new Error('database or disk is full'));
  database.getItem.mockResolvedValue('[]');

  await expect(keyValueStorage.setItem('outbox', '[1]')).rejects.toThrow('disk is full');
  await expect(keyValueStorage.getItem('outbox')).resolves.toBe('[]');
});
