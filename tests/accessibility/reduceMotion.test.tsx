import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { createReportPhone } from '../reports/reportPhone';
import { createFakePhone } from '../support/fakePhone';
import { advanceTime, launchApp } from '../support/launchApp';

jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

test('Reduce Motion turns the wind into arrows', async () => {
  const phone = createFakePhone();

  await launchApp(phone);

  expect(phone.mapPage.scene?.windMode).toBe('arrows');
});

test('Reduce Motion jumps to a missing choice in the report form', async () => {
  await launchApp(createReportPhone(), '/report/new');

  await fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await advanceTime(100);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
