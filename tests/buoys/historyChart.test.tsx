import { fireEvent, screen } from '@testing-library/react-native';

import * as chartDrawing from '@/buoys/chart/ChartDrawing';
import * as haptics from '@/ui/haptics';

import { launchApp } from '../support/launchApp';
import { createHistory, createPhoneWithBuoys, createRow } from './buoyFixtures';

const CHART_WIDTH = 330;

afterEach(() => jest.restoreAllMocks());

async function openChart(history = createHistory()) {
  await launchApp(createPhoneWithBuoys(undefined, history), '/buoy/46026');
  const chart = await screen.findByRole('slider');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

test('starts on the latest observation, with the model at the same time', async () => {
  const chart = await openChart();

  expect(chart).toHaveAccessibilityValue({
    text: 'Saturday 05:50 local, Buoy 2.3 meters, Model 2.0 meters',
  });
});

test('scrubbing selects the closest observation', async () => {
  const chart = await openChart();

  await fireEvent(chart, 'scrub', 0);

  expect(chart).toHaveAccessibilityValue({ text: 'Saturday 03:50 local, Buoy 1.5 meters' });
});

test('scrubbing past now reads the forecast', async () => {
  const chart = await openChart();

  await fireEvent(chart, 'scrub', CHART_WIDTH);

  expect(chart).toHaveAccessibilityValue({
    text: 'Saturday 07:00 local · forecast, Model 2.6 meters',
  });
});

test('scrubbing ticks once for each new hour', async () => {
  const playHaptic = jest.spyOn(haptics, 'playSelectionHaptic');
  const chart = await openChart();

  await fireEvent(chart, 'scrub', 0);
  await fireEvent(chart, 'scrub', 1);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('scrubbing does not render the drawing again', async () => {
  const renderDrawing = jest.spyOn(chartDrawing, 'ChartDrawing');
  const chart = await openChart();
  const renderCount = renderDrawing.mock.calls.length;

  await fireEvent(chart, 'scrub', 0);

  expect(renderCount).toBeGreaterThan(0);
  expect(renderDrawing).toHaveBeenCalledTimes(renderCount);
});

test('a screen reader steps back by an hour', async () => {
  const chart = await openChart();

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Saturday 04:50 local, Buoy 1.9 meters' });
});

test.each([
  ['Wave period', 'Buoy 8 seconds, Model 9 seconds'],
  ['Water temperature', 'Buoy 16.1 degrees Celsius'],
  ['Wind speed', 'Buoy 21 knots, Gusts 27 knots, Model 10 knots'],
])('the %s series reads "%s"', async (name, expected) => {
  const chart = await openChart();

  await fireEvent.press(screen.getByRole('radio', { name }));

  expect(chart).toHaveAccessibilityValue({ text: `Saturday 05:50 local, ${expected}` });
});

test('a series without observations says so', async () => {
  await openChart(createHistory({ observations: [createRow('13:50', { wspd: null, gst: null })] }));

  await fireEvent.press(screen.getByRole('radio', { name: 'Wind speed' }));

  expect(screen.getByText('No readings in the past 3 days')).toBeOnTheScreen();
});
