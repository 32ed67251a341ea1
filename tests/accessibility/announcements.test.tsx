import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LOCATION_PRESETS } from '../../dev/preview/controls';
import { createReportPhone } from '../reports/reportPhone';
import { createFakePhone } from '../support/fakePhone';
import { advanceTime, launchApp } from '../support/launchApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

async function collectAnnouncements(): Promise<string[]> {
  await advanceTime(1000);
  await advanceTime(1000);
  return announce.mock.calls.map(([text]) => text);
}

async function openReportForm(location = LOCATION_PRESETS.beach) {
  const phone = createReportPhone();
  phone.location = location;
  await launchApp(phone, '/report/new');
  await advanceTime(200);
}

beforeEach(() => announce.mockClear());

test('the offline banner is announced', async () => {
  const phone = createFakePhone();
  await launchApp(phone);

  await act(async () => phone.setOnline(false));

  expect(await collectAnnouncements()).toEqual(['Offline – showing data from 14:04']);
});

test('an empty state is announced', async () => {
  await launchApp(createFakePhone(), '/logbook');

  expect(await collectAnnouncements()).toEqual([expect.stringContaining('No reports yet')]);
});

test('typed coordinates are announced as a result', async () => {
  await launchApp(createFakePhone(), '/search');

  await fireEvent.changeText(screen.getByRole('searchbox'), '21.67 N, 158.06 W');

  expect(await collectAnnouncements()).toContain('1 result');
});

test('a missing choice is announced on Submit', async () => {
  await openReportForm();
  await fireEvent.press(screen.getByRole('radio', { name: 'Glassy' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(await collectAnnouncements()).toEqual([expect.stringMatching(/size/i)]);
});

test('a denied location is announced in the report form', async () => {
  await openReportForm(LOCATION_PRESETS.denied);

  expect(await collectAnnouncements()).toEqual([expect.stringMatching(/location/i)]);
});

test('a message that is replaced at once is not announced', async () => {
  await openReportForm();

  await fireEvent.changeText(screen.getByLabelText('Note'), 'www.example.com');
  await advanceTime(100);
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Clean');

  expect(await collectAnnouncements()).toEqual([]);
});
