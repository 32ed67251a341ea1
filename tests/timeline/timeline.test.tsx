import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import { createBuoy, createGrid, getValidTime } from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';

async function openTimeline(phone = createFakePhone()) {
  await launchApp(phone);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Forecast timeline' }));
  await advanceTime(100);
  return phone;
}

async function stepForward(stepCount = 1) {
  for (let index = 0; index < stepCount; index++) {
    await fireEvent(screen.getByRole('slider', { name: 'Forecast time' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await advanceTime(100);
}

test('choosing an hour draws it and names it in the header', async () => {
  const phone = await openTimeline();

  await stepForward(2);

  expect(await screen.findByText('Valid Sat 16:00 UTC')).toBeOnTheScreen();
  expect(screen.getByText('Forecast · Sat 16:00 your time')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.textures?.id).toBe(createGrid(getValidTime(2)).heightUrl);
});

test('one tap returns to now', async () => {
  await openTimeline();
  await stepForward(2);

  await fireEvent.press(screen.getByRole('button', { name: 'Return to now' }));

  expect(await screen.findByText('Now · 14:00 your time')).toBeOnTheScreen();
});

test('playback shows every third hour and stops at the end', async () => {
  const phone = await openTimeline();

  await fireEvent.press(screen.getByRole('button', { name: 'Play forecast' }));
  for (let index = 0; index < 30; index++) await advanceTime(100);

  const drawnIds = phone.mapPage.messages.flatMap(
    (message: any) => message.changes?.textures?.id ?? [],
  );
  expect(drawnIds.slice(-4)).toEqual(
    [1, 4, 7, 10].map((hour) => createGrid(getValidTime(hour)).heightUrl),
  );
  expect(screen.getByRole('button', { name: 'Play forecast' })).toBeOnTheScreen();
});

test('playing from the last hour starts again from now', async () => {
  await openTimeline();
  await stepForward(20);

  await fireEvent.press(screen.getByRole('button', { name: 'Play forecast' }));
  for (let index = 0; index < 6; index++) await advanceTime(100);

  expect(screen.getByText('Valid Sat 15:00 UTC')).toBeOnTheScreen();
});

test('opening the timeline prefetches the next steps', async () => {
  const phone = await openTimeline();

  expect(phone.api.countRequests(`GET ${createGrid(getValidTime(4)).heightUrl}`)).toBe(1);
});

test('the header keeps the drawn hour while the chosen one cannot load', async () => {
  const phone = await openTimeline();
  await stepForward();
  phone.api.isReachable = false;

  await stepForward();
  await advanceTime(2000);

  expect(screen.getByText('Valid Sat 15:00 UTC')).toBeOnTheScreen();
  expect(screen.getByText('This hour isn’t available')).toBeOnTheScreen();
});

test('buoy readings are not drawn over a forecast', async () => {
  const phone = createFakePhone();
  phone.api.setHandler('GET /buoys', () => ({ buoys: [createBuoy()] }));
  await openTimeline(phone);
  expect(phone.mapPage.scene?.buoys).toHaveLength(1);

  await stepForward();

  expect(phone.mapPage.scene?.buoys).toEqual([]);
});
