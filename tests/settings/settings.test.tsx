import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CANYON, storeSubjects } from '../saved/subjects';
import { createFakePhone } from '../support/fakePhone';
import { advanceTime, launchApp } from '../support/launchApp';

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: { scheme: 'offing', version: '2.3.4' } },
  };
});

async function pressControl(role: 'radio' | 'switch' | 'button' | 'link', name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

describe('Settings', () => {
  test.each([
    ['Imperial', /4 kn WNW.*5.9 ft/],
    ['Kilometers per hour', /8 km\/h WNW.*1.8 m/],
  ])('%s changes only its own units, also after a relaunch', async (choice, expected) => {
    const phone = createFakePhone();
    await storeSubjects([CANYON]);
    await launchApp(phone, '/settings');
    await pressControl('radio', choice);

    await launchApp(phone, '/search');

    expect(screen.getByRole('button', { name: /^Canyon/ })).toHaveTextContent(expected);
  });

  test('Dark changes the color scheme of the map', async () => {
    const phone = createFakePhone();
    await launchApp(phone, '/settings');

    await pressControl('radio', 'Dark');

    expect(phone.mapPage.scene?.colorScheme).toBe('dark');
  });

  test('the switch turns the wind flow off', async () => {
    const phone = createFakePhone();
    await launchApp(phone, '/settings');

    await pressControl('switch', /^Wind flow, Show/);

    expect(phone.mapPage.scene?.windMode).toBe('off');
  });

  test('the version comes from the app config', async () => {
    await launchApp(createFakePhone(), '/settings');

    expect(screen.getByText('Offing 2.3.4')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test.each([
    ['Reading the waves', /average of the highest third/],
    ['Safety', /shows no marine warnings/],
    ['Privacy', /exact location is never stored/],
    ['Attributions', /Open Database License/],
  ])('the menu opens %s', async (title, expectedText) => {
    await launchApp(createFakePhone(), '/settings');

    await pressControl('button', title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a national service opens in the browser', async () => {
    await launchApp(createFakePhone(), '/about/safety');

    await pressControl('link', 'United States, National Weather Service');

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.weather.gov/marine/');
  });

  test('an unknown page is not found', async () => {
    await launchApp(createFakePhone(), '/about/unknown');

    expect(screen.getByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
  });
});
