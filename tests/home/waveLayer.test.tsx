import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProblemResponse } from '../support/fakeApi';
import { createFakePhone } from '../support/fakePhone';
import { createGrid, getValidTime, NOW } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';

const MINUTE_MS = 60_000;

test('the first launch draws the current step and names its hour', async () => {
  const phone = createFakePhone();
  await launchApp(phone);

  expect(await screen.findByText('Valid 14:00 UTC')).toBeOnTheScreen();
  expect(screen.getByText('Now · 14:00 your time')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.textures?.id).toBe(createGrid().heightUrl);
});

test('the first launch asks for no permission', async () => {
  const phone = createFakePhone();
  await launchApp(phone);

  expect(phone.permission).toBe('undetermined');
});

test('simulated data is labelled', async () => {
  const phone = createFakePhone();
  phone.api.setHandler('GET /grid', () =>
    createGrid(undefined, { isSimulated: true, modelName: 'Simulated ocean' }),
  );
  await launchApp(phone);

  expect(await screen.findByText('Simulated ocean')).toBeOnTheScreen();
});

test('the layer advances when the next step becomes the closest', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.api.setHandler('GET /grid', () => createGrid(getValidTime(1)));

  await advanceTime(25 * MINUTE_MS);
  expect(screen.getByText('Valid 14:00 UTC')).toBeOnTheScreen();
  await advanceTime(2 * MINUTE_MS);
  expect(await screen.findByText('Valid 15:00 UTC')).toBeOnTheScreen();
});

test('a relaunch within the hour draws the cached layer without a model request', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.api.requests = [];

  await launchApp(phone);

  expect(await screen.findByText('Valid 14:00 UTC')).toBeOnTheScreen();
  expect(phone.api.countRequests('GET /grid') + phone.api.countRequests('GET /textures')).toBe(0);
});

test('a warm start draws the cached layer while the server does not answer', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.api.setHandler('GET /grid', () => new Promise(() => {}));
  jest.setSystemTime(NOW.getTime() + 70 * MINUTE_MS);

  await launchApp(phone);

  expect(phone.mapPage.scene?.textures?.id).toBe(createGrid().heightUrl);
});

test('returning to the foreground after 60 minutes refreshes the layer', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await setAppState('background');
  phone.api.setHandler('GET /grid', () => createGrid(getValidTime(1)));
  await advanceTime(61 * MINUTE_MS);
  expect(screen.getByText('Valid 14:00 UTC')).toBeOnTheScreen();

  await setAppState('active');

  expect(await screen.findByText('Valid 15:00 UTC')).toBeOnTheScreen();
});

test('the offline banner has the date when the data is not from today', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await act(async () => phone.setOnline(false));
  jest.setSystemTime(NOW.getTime() + 24 * 60 * MINUTE_MS);

  await launchApp(phone);

  expect(await screen.findByText('Offline – showing data from Feb 20, 14:04')).toBeOnTheScreen();
  expect(screen.getByText('Valid Feb 20, 14:00 UTC')).toBeOnTheScreen();
});

test('an unreachable server keeps the layer and says so', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.api.isReachable = false;

  await advanceTime(27 * MINUTE_MS);

  expect(screen.getByText('Can’t refresh – showing data from 14:04')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.textures).not.toBeNull();
});

test('a failed texture download keeps the previous step, also after a relaunch', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.api.setHandler('GET /grid', () => createGrid(getValidTime(1)));
  phone.api.setHandler('GET /textures/:cycle/:hour/:name', () =>
    createProblemResponse(404, 'not_found'),
  );
  await advanceTime(27 * MINUTE_MS);

  await launchApp(phone);

  expect(phone.mapPage.scene?.textures?.id).toBe(createGrid().heightUrl);
});

test('old model data on a reachable server is labelled with its age', async () => {
  const phone = createFakePhone();
  phone.api.setHandler('GET /grid', () => createGrid(getValidTime(-5)));
  await launchApp(phone);

  expect(await screen.findByText('No newer forecast – waves from 5 h ago')).toBeOnTheScreen();
});

test('a first launch offline says so and loads on reconnect without a tap', async () => {
  const phone = createFakePhone();
  phone.setOnline(false);
  await launchApp(phone);
  await advanceTime(2000);
  expect(screen.getByText(/the waves will load when you’re back online/)).toBeOnTheScreen();

  await act(async () => phone.setOnline(true));

  expect(await screen.findByText('Valid 14:00 UTC')).toBeOnTheScreen();
});

test('a server without a grid has its own message', async () => {
  const phone = createFakePhone();
  phone.api.setHandler('GET /grid', () => createProblemResponse(503, 'no_grid'));
  await launchApp(phone);
  await advanceTime(2000);

  expect(screen.getByText('The first wave forecast is on its way')).toBeOnTheScreen();
});

test('tapping the banner retries', async () => {
  const phone = createFakePhone();
  phone.api.isReachable = false;
  await launchApp(phone);
  await advanceTime(2000);
  phone.api.isReachable = true;

  await fireEvent.press(screen.getByText('Can’t reach Offing – tap to try again'));

  expect(await screen.findByText('Valid 14:00 UTC')).toBeOnTheScreen();
});

test('textures that the page cannot decode are downloaded again', async () => {
  const phone = createFakePhone();
  await launchApp(phone);

  await phone.mapPage.emit({ type: 'texturesInvalid', id: createGrid().heightUrl });
  await advanceTime(100);

  expect(phone.api.countRequests(`GET ${createGrid().heightUrl}`)).toBe(2);
});

test('the banner of an unreachable server stays during the next attempt', async () => {
  const phone = createFakePhone();
  phone.api.isReachable = false;
  await launchApp(phone);
  await advanceTime(2000);
  phone.api.isReachable = true;
  phone.api.setHandler('GET /grid', () => new Promise(() => {}));

  await fireEvent.press(screen.getByRole('button', { name: /^Can’t reach Offing/ }));
  await advanceTime(100);

  expect(screen.getByText(/^Can’t reach Offing/)).toBeOnTheScreen();
});
