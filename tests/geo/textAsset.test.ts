import { loadOnce } from '@/geo/textAsset';

test('loadOnce shares one load between calls', async () => {
  const load = jest.fn(async () => 'value');
  const getValue = loadOnce(load);

  await Promise.all([getValue(), getValue()]);

  expect(load).toHaveBeenCalledTimes(1);
});

test('loadOnce retries after a failed load', async () => {
  const getValue = loadOnce(
    jest.fn().mockRejectedValueOnce(new Error('read failed')).mockResolvedValue('value'),
  );

  await expect(getValue()).rejects.toThrow('read failed');
  await expect(getValue()).resolves.toBe('value');
});
