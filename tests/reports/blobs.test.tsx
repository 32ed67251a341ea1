import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createReport } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { createId, createReportPhone, HOUR_MS, MINUTE_MS, type ReportPhone } from './reportPhone';

const report = createReport();

async function showArea(phone: ReportPhone, west: number) {
  const bounds = { west, south: 36.6, east: west + 0.5, north: 37.2 };
  const camera = { lat: 36.9, lon: west + 0.25, zoom: 9 };
  await phone.mapPage.emit({ type: 'cameraChanged', camera, bounds });
  await advanceTime(100);
}

async function launchOverCoast(reports = [report]) {
  const phone = createReportPhone(reports);
  await phone.addEntries();
  await launchApp(phone);
  await showArea(phone, -122.3);
  return phone;
}

const getBlobIds = (phone: ReportPhone) => phone.mapPage.scene?.reports.map(({ id }) => id);

async function tapBlob(phone: ReportPhone, ids: string[]) {
  await phone.mapPage.emit({ type: 'reportsTapped', ids });
  await advanceTime(100);
}

test('blobs are requested for the view in whole degrees, and not again for a small pan', async () => {
  const phone = await launchOverCoast();
  await showArea(phone, -122.2);

  expect(phone.api.requests.filter((line) => line.startsWith('GET /reports'))).toEqual([
    'GET /reports?bbox=-123%2C36%2C-121%2C38',
  ]);
  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('blobs stay while the next box loads', async () => {
  const phone = await launchOverCoast();
  phone.api.setHandler('GET /reports', () => new Promise(() => {}));
  await showArea(phone, -123.2);

  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('a new report appears within a minute', async () => {
  const phone = await launchOverCoast([]);
  phone.server.reports.set(report.id, report);
  await advanceTime(MINUTE_MS);

  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('a new report appears on return to the foreground', async () => {
  const phone = await launchOverCoast([]);
  await setAppState('background');
  phone.server.reports.set(report.id, report);
  await setAppState('active');
  await advanceTime(100);

  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('offline, a blob expires by the server’s clock', async () => {
  const phone = await launchOverCoast();
  phone.server.clockOffsetMs = 23.5 * HOUR_MS;
  await advanceTime(MINUTE_MS);
  expect(phone.mapPage.scene?.reports[0].ageFraction).toBeCloseTo(1, 1);

  phone.api.isReachable = false;
  await advanceTime(7 * MINUTE_MS);
  expect(getBlobIds(phone)).toEqual([]);
});

test('an offline start shows the last reports with their age', async () => {
  const phone = await launchOverCoast();
  await act(async () => phone.setOnline(false));
  await launchApp(phone, `/report/${report.id}`);

  expect(await screen.findByText('Chest high, glassy')).toBeOnTheScreen();
  expect(screen.getAllByText('Offline – showing data from 14:04')).not.toHaveLength(0);
  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('the requested box is not stored', async () => {
  const phone = await launchOverCoast();
  const fileLists = await Promise.all([...phone.directories.values()].map(({ list }) => list()));

  expect(JSON.stringify([await AsyncStorage.getItem('knownReports'), fileLists])).not.toContain(
    '-123',
  );
});

test('a tapped blob shows the descriptors, note, weather, place and age', async () => {
  const phone = await launchOverCoast([{ ...report, note: 'Long lulls' }]);
  await tapBlob(phone, [report.id]);

  expect(await screen.findByText('Near Santa Cruz · 24 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Few people')).toBeOnTheScreen();
  expect(screen.getByText('Long lulls')).toBeOnTheScreen();
  expect(screen.getByLabelText('Air, 11.0 degrees Celsius, Clear')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete report' })).toBeNull();
});

test('a tapped group leads to each of its reports', async () => {
  const olderReport = createReport({ id: createId(1), size: 'knee', surface: 'blown out' });
  const phone = await launchOverCoast([report, olderReport]);
  await tapBlob(phone, [report.id, olderReport.id]);
  await fireEvent.press(await screen.findByRole('button', { name: 'Older report' }));

  expect(await screen.findByText('Knee high, blown out')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2 reports')).toBeOnTheScreen();
});

test('a hidden report stays off the map after a restart', async () => {
  const phone = await launchOverCoast();
  await tapBlob(phone, [report.id]);
  await fireEvent.press(await screen.findByRole('button', { name: 'Hide this report' }));
  await launchApp(phone);
  await showArea(phone, -122.3);

  expect(getBlobIds(phone)).toEqual([]);
});

test('Undo brings a hidden report back', async () => {
  const phone = await launchOverCoast();
  await tapBlob(phone, [report.id]);
  await fireEvent.press(await screen.findByRole('button', { name: 'Hide this report' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await advanceTime(100);

  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('Settings brings hidden reports back', async () => {
  const phone = await launchOverCoast();
  await tapBlob(phone, [report.id]);
  await fireEvent.press(await screen.findByRole('button', { name: 'Hide this report' }));
  await launchApp(phone, '/settings');
  await showArea(phone, -122.3);

  await fireEvent.press(screen.getByRole('button', { name: 'Show 1 hidden report' }));
  await advanceTime(100);

  expect(getBlobIds(phone)).toEqual([report.id]);
});

test('a report that its author deleted says so and leaves the map', async () => {
  const phone = await launchOverCoast();
  phone.server.reports.clear();
  await tapBlob(phone, [report.id]);

  expect(await screen.findByText('This report is gone')).toBeOnTheScreen();
  expect(getBlobIds(phone)).toEqual([]);
});

test('Spot Detail lists the reports within 25 km', async () => {
  const distantReport = createReport({ id: createId(1), size: 'knee', cellLat: 37.4 });
  await launchApp(createReportPhone([report, distantReport]), '/spot?lat=36.89&lon=-122.07');

  expect(await screen.findByText('Chest high, glassy')).toBeOnTheScreen();
  expect(screen.queryByText('Knee high, glassy')).toBeNull();
});

test('a link with a malformed id is not found', async () => {
  await launchApp(createReportPhone(), '/report/nonsense');

  expect(screen.getByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
});
