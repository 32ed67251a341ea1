import createAppConfig from '../../app.config';

function createConfigWith(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test('the variants have different identifiers', () => {
  const development = createConfigWith({});
  const production = createConfigWith({
    APP_VARIANT: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.test',
  });

  expect([development.android?.package, production.android?.package]).toEqual([
    'app.offing.dev',
    'app.offing',
  ]);
});

test.each<Record<string, string>>([
  {},
  { EXPO_PUBLIC_API_URL: 'http://api.test' },
  { EXPO_PUBLIC_API_URL: 'api.test' },
])('production refuses the API address in %j', (variables) => {
  expect(() => createConfigWith({ APP_VARIANT: 'production', ...variables })).toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});

test('an unknown variant is refused', () => {
  expect(() => createConfigWith({ APP_VARIANT: 'prod' })).toThrow('APP_VARIANT must be');
});
