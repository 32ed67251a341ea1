import { fireEvent, screen } from '@testing-library/react-native';

import type { LogEntry } from '@/logbook/logEntry';

import { createEntry, createId, createReportPhone } from '../reports/reportPhone';
import { advanceTime, launchApp } from '../support/launchApp';

const OLD_ENTRY = createEntry({
  id: createId(1),
  size: 'knee',
  createdAt: '2026-12-05T08:15:00.000Z',
  expiresAt: '2026-12-06T08:15:00.000Z',
});

async function openLogbook(...entries: LogEntry[]) {
  const phone = createReportPhone();
  await phone.addEntries(...entries);
  await launchApp(phone, '/logbook');
  await advanceTime(100);
  return phone;
}

const getRow = (title: string) => screen.getByRole('button', { name: new RegExp(`^${title}`) });

async function deleteRow(title: string) {
  await fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime(100);
}

test('the database opens only after the first wave frame', async () => {
  const phone = createReportPhone();
  const services = phone.createServices();
  const openDatabase = jest.spyOn(services, 'openDatabase');
  await phone.addEntries();
  phone.createServices = () => services;
  await launchApp(phone);
  expect(openDatabase).not.toHaveBeenCalled();

  await phone.mapPage.emit({ type: 'texturesDrawn', id: phone.mapPage.scene!.textures!.id });
  await advanceTime(100);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('an empty Logbook says how to fill it', async () => {
  await openLogbook();

  expect(screen.getByText('No reports yet – post one from the shore.')).toBeOnTheScreen();
});

test('rows are newest first, with their place, waves and state', async () => {
  await openLogbook(OLD_ENTRY, createEntry());
  await screen.findAllByText('Santa Cruz · 1.8 m at 10 s');

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /glassy/ });
  expect(firstRow).toHaveAccessibleName(
    'Chest high, glassy, Saturday, February 20, Santa Cruz, 1.8 meters at 10 seconds, Posted',
  );
  expect(secondRow).toHaveAccessibleName(/^Knee high.*Expired$/);
});

test('a month filters the rows', async () => {
  await openLogbook(OLD_ENTRY, createEntry());
  await fireEvent.press(screen.getByRole('radio', { name: 'December 2026' }));
  await advanceTime(100);

  expect(screen.getAllByRole('button', { name: /glassy/ })).toEqual([getRow('Knee high')]);
  expect(screen.getByText('1 report')).toBeOnTheScreen();
});

test('deleting the last entry of the chosen month shows all months', async () => {
  await openLogbook(OLD_ENTRY, createEntry());
  await fireEvent.press(screen.getByRole('radio', { name: 'December 2026' }));
  await advanceTime(100);
  await deleteRow('Knee high');

  expect(screen.getAllByRole('button', { name: /glassy/ })).toEqual([getRow('Chest high')]);
});

test('a cancelled deletion keeps the entry', async () => {
  const phone = await openLogbook(createEntry());
  phone.confirm.mockResolvedValue(false);
  await deleteRow('Chest high');

  expect(phone.confirm).toHaveBeenCalledTimes(1);
  expect(getRow('Chest high')).toBeOnTheScreen();
});

test('a long Logbook reads the next page when the end is reached', async () => {
  await openLogbook(
    ...Array.from({ length: 120 }, (_, index) => createEntry({ id: createId(index) })),
  );
  const getLoadedCount = () => screen.getByTestId('logbook-entries').props.data.length;
  expect(getLoadedCount()).toBe(50);

  await fireEvent(screen.getByTestId('logbook-entries'), 'endReached');
  await advanceTime(100);
  expect(getLoadedCount()).toBe(100);
});

test('an old entry opens with its exact time and its area on the map', async () => {
  const phone = await openLogbook(OLD_ENTRY);
  await fireEvent.press(getRow('Knee high'));
  await advanceTime(200);

  const point = { lat: OLD_ENTRY.cellLat, lon: OLD_ENTRY.cellLon };
  expect(screen.getByText('Sat, Dec 5, 2026, 08:15')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.selection).toEqual({ kind: 'report', point });
  expect(phone.mapPage.messages).toContainEqual(
    expect.objectContaining({ type: 'moveCamera', point }),
  );
});

test('deleting in Report Detail returns to the list without the entry', async () => {
  await openLogbook(OLD_ENTRY);
  await fireEvent.press(getRow('Knee high'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Delete report' }));

  expect(await screen.findByText('No reports yet – post one from the shore.')).toBeOnTheScreen();
});

test('the export hands every entry to the share dialog', async () => {
  const phone = await openLogbook(OLD_ENTRY, createEntry());
  await screen.findAllByText(/^Santa Cruz/);
  await fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));
  await advanceTime(100);

  expect(phone.sharing.shareTextFile).toHaveBeenCalledWith({
    name: 'offing-logbook-2027-02-20.csv',
    mimeType: 'text/csv',
    text: expect.stringMatching(/"Santa Cruz".*"chest".*\r\n.*"knee"/),
  });
});

test('a Logbook that cannot be read says so, and Try again opens it', async () => {
  const phone = createReportPhone();
  await phone.addEntries(createEntry());
  const services = phone.createServices();
  const openDatabase = jest
    .spyOn(services, 'openDatabase')
    .mockRejectedValue(new Error('disk I/O error'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.createServices = () => services;
  await launchApp(phone, '/logbook');
  await advanceTime(2000);
  expect(screen.getByText('Couldn’t open your logbook')).toBeOnTheScreen();

  openDatabase.mockRestore();
  warn.mockRestore();
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Chest high, glassy')).toBeOnTheScreen();
});
