import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { listAllEntries } from '@/logbook/readEntries';
import { setForecastTime } from '@/map/mapStore';

import { LOCATION_PRESETS, type SimulatedLocation } from '../../dev/preview/controls';
import { createProblemResponse } from '../support/fakeApi';
import { getValidTime } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { createEntry, createReportPhone, MINUTE_MS, type ReportPhone } from './reportPhone';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const typeNote = (text: string) => fireEvent.changeText(screen.getByLabelText('Note'), text);
const listEntries = (phone: ReportPhone) => listAllEntries(phone.createServices());

async function openForm(location: SimulatedLocation = LOCATION_PRESETS.beach) {
  const phone = createReportPhone();
  phone.location = location;
  await phone.addEntries();
  await launchApp(phone, '/report/new');
  await advanceTime(200);
  return phone;
}

async function submitReport(buttonName = 'Submit') {
  await choose('Double overhead');
  await choose('Glassy');
  await pressButton(buttonName);
  await advanceTime(500);
}

test('two taps and Submit return to the map with a toast and the blob in view', async () => {
  const phone = await openForm();
  expect(screen.getByText('Location found · within 8 m')).toBeOnTheScreen();
  await submitReport();

  const [{ id, cellLat: lat, cellLon: lon }] = phone.server.reports.values();
  expect(screen.getByText('Report posted')).toBeOnTheScreen();
  expect(screen.queryByText('New Report')).toBeNull();
  expect(phone.mapPage.scene?.reports).toMatchObject([{ id }]);
  expect(phone.mapPage.messages.filter(({ type }) => type === 'moveCamera')).toMatchObject([
    { point: { lat, lon } },
  ]);
});

test('the new blob is shown also when the timeline was on a forecast hour', async () => {
  const phone = await openForm();
  await act(async () => setForecastTime(getValidTime(3)));
  await submitReport();

  expect(phone.mapPage.scene?.reports).toHaveLength(1);
});

test('Submit takes a fresh fix', async () => {
  const phone = await openForm();
  phone.location = LOCATION_PRESETS.inland;
  await submitReport();

  expect(phone.server.submissions).toMatchObject([{ lat: LOCATION_PRESETS.inland.fix.lat }]);
});

test('a double tap posts once', async () => {
  const phone = await openForm();
  await choose('Chest');
  await choose('Glassy');
  const button = screen.getByRole('button', { name: 'Submit' });
  await fireEvent.press(button);
  await fireEvent.press(button);
  await advanceTime(500);

  expect(phone.server.submissions).toHaveLength(1);
});

test('a missing choice is named beside its field until it is made', async () => {
  await openForm();
  await choose('Chest');
  await pressButton('Submit');
  expect(await screen.findByText('Choose a surface.')).toBeOnTheScreen();

  await choose('Glassy');
  expect(screen.queryByText('Choose a surface.')).toBeNull();
});

test('links are removed before the note leaves the phone', async () => {
  const phone = await openForm();
  await typeNote(' 3.5 ft, see example.com ');
  expect(screen.getByText('Links and email addresses will be left out.')).toBeOnTheScreen();
  await submitReport();

  expect(phone.server.submissions).toMatchObject([{ note: '3.5 ft, see' }]);
  expect(phone.confirm).not.toHaveBeenCalled();
});

test('a note over 140 characters is not posted', async () => {
  const phone = await openForm();
  await typeNote('a'.repeat(141));
  await submitReport();

  expect(screen.getByText('Shorten the note to 140 characters.')).toBeOnTheScreen();
  expect(phone.server.submissions).toEqual([]);
});

test.each([
  [422, 'not_at_shore', 'You need to be within 300 m of the shoreline to report.'],
  [429, 'rate_limited', 'Slow down – try again soon.'],
] as const)(
  'a %d %s refusal keeps what was typed and saves nothing',
  async (status, code, message) => {
    const phone = await openForm();
    phone.api.setHandler('POST /reports', () => createProblemResponse(status, code));
    await typeNote('Clean lines');
    await submitReport();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Clean lines')).toBeOnTheScreen();
    expect(await listEntries(phone)).toEqual([]);
  },
);

test.each([
  ['denied', 'Location is off for Offing'],
  ['servicesOff', 'Location Services are off'],
  ['approximate', 'Precise location is off'],
  ['inaccurate', 'Your location isn’t accurate enough'],
  ['mocked', 'Your location is simulated'],
  ['noFix', 'Couldn’t find your location'],
] as const)('the %s location has its own explanation and posts nothing', async (preset, title) => {
  const phone = await openForm(LOCATION_PRESETS[preset]);
  await submitReport();
  await advanceTime(15_000);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(phone.server.submissions).toEqual([]);
});

test('returning from Settings with permission finds the location', async () => {
  const phone = await openForm(LOCATION_PRESETS.denied);
  await setAppState('background');
  phone.permission = 'precise';
  await setAppState('active');
  await advanceTime(200);

  expect(screen.getByText('Location found · within 8 m')).toBeOnTheScreen();
});

test.each([true, false])('closing with a note asks first (discard: %s)', async (isDiscarded) => {
  const phone = await openForm();
  phone.confirm.mockResolvedValue(isDiscarded);
  await typeNote('Clean lines');
  await pressButton('Close');
  await advanceTime(100);

  expect(phone.confirm).toHaveBeenCalledTimes(1);
  expect(screen.queryByDisplayValue('Clean lines') === null).toBe(isDiscarded);
});

test('a private entry is saved without a post', async () => {
  const phone = await openForm();
  await fireEvent.press(screen.getByRole('switch', { name: 'Only in my logbook' }));
  await submitReport('Save to logbook');

  expect(screen.getByText('Saved to your logbook')).toBeOnTheScreen();
  expect(await listEntries(phone)).toMatchObject([{ syncState: 'private', weather: { hs: 1.8 } }]);
  expect(phone.server.submissions).toEqual([]);
});

test('an offline report is posted on reconnect', async () => {
  const phone = await openForm();
  await act(async () => phone.setOnline(false));
  await submitReport();
  await act(async () => phone.setOnline(true));
  await advanceTime(100);

  expect(screen.getByText('Report posted')).toBeOnTheScreen();
});

test('an offline report asks to be re-verified after 15 minutes', async () => {
  const phone = await openForm();
  await act(async () => phone.setOnline(false));
  await submitReport();
  await advanceTime(15.5 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Re-verify' })).toBeOnTheScreen();
});

test('Re-verify reopens a failed entry and replaces it', async () => {
  const entry = createEntry({
    syncState: 'failed',
    failureReason: 'staleFix',
    note: 'Clean lines',
  });
  const phone = createReportPhone();
  await phone.addEntries(entry);
  await launchApp(phone, `/report/${entry.id}`);
  await fireEvent.press(await screen.findByRole('button', { name: 'Re-verify' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Submit' }));
  await advanceTime(500);

  expect(await listEntries(phone)).toMatchObject([{ syncState: 'posted', note: 'Clean lines' }]);
});

test('the form ends at the top of the keyboard', async () => {
  await openForm();
  const { width, height: windowHeight } = Dimensions.get('window');
  const isIos = Platform.OS === 'ios';
  const layout = { x: 0, y: 0, width, height: windowHeight - (isIos ? 60 : 0) };
  await fireEvent(screen.getByTestId('keyboard-frame'), 'layout', {
    persist() {},
    nativeEvent: { layout },
  });
  const endCoordinates = { screenX: 0, screenY: windowHeight - 300, width, height: 300 };
  await act(async () => {
    DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates });
  });

  expect(screen.getByTestId('keyboard-frame')).toHaveStyle({ paddingBottom: 300 });
});
