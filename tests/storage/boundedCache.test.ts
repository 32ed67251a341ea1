import { createBoundedCache } from '@/storage/boundedCache';

import { createMemoryDirectory } from '../support/memoryStorage';

beforeEach(() => jest.useFakeTimers());

test('the least recently used file is evicted above the size bound', async () => {
  const cache = createBoundedCache(createMemoryDirectory(), 10);
  for (const accessCache of [
    () => cache.setItem('first', '1111'),
    () => cache.setItem('second', '2222'),
    () => cache.getItem('first'),
    () => cache.setItem('third', '3333'),
  ]) {
    jest.advanceTimersByTime(1);
    await accessCache();
  }

  expect(await Promise.all(['first', 'second', 'third'].map(cache.getItem))).toEqual([
    '1111',
    null,
    '3333',
  ]);
});

test('keys that differ only in a sign have separate files', async () => {
  const cache = createBoundedCache(createMemoryDirectory(), 100);

  await cache.setItem('["forecast",10,-20]', 'west');
  await cache.setItem('["forecast",10,20]', 'east');

  expect(await cache.getItem('["forecast",10,-20]')).toBe('west');
});

test('a full disk does not fail the write', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const directory = {
    ...createMemoryDirectory(),
    writeText: () => Promise.reject(new Error('ENOSPC')),
  };

  await expect(createBoundedCache(directory, 100).setItem('key', 'text')).resolves.toBeUndefined();
});
