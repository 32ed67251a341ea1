import { range } from 'd3-array';

import { getChartSteps, getUpcomingSteps, groupStepsByDay } from '@/forecast/forecastSteps';

import { createCell } from '../support/fixtures';

const PACIFIC = 'America/Los_Angeles';

function createSteps(firstTime: string, stepCount: number) {
  return range(stepCount).map((index) =>
    createCell({ validTime: new Date(Date.parse(firstTime) + index * 3_600_000).toISOString() }),
  );
}

function getValidTimeRange(steps: { validTime: string }[]) {
  return [steps[0]?.validTime, steps.at(-1)?.validTime];
}

describe('getUpcomingSteps', () => {
  const steps = createSteps('2027-02-20T14:00Z', 4);

  test('starts at the step closest to now', () => {
    expect(getUpcomingSteps(steps, new Date('2027-02-20T15:31Z'))).toEqual(steps.slice(2));
  });

  test('is empty when the last step is more than 90 minutes old', () => {
    expect(getUpcomingSteps(steps, new Date('2027-02-20T18:31Z'))).toEqual([]);
  });
});

describe('groupStepsByDay', () => {
  test.each([
    ['begins', '2027-03-13T08:00Z', [24, 23, 24], '2027-03-14T14:00Z'],
    ['ends', '2027-11-06T07:00Z', [24, 25, 22], '2027-11-07T15:00Z'],
  ])('follows the clock when daylight saving time %s', (_, firstTime, stepCounts, morning) => {
    const days = groupStepsByDay(createSteps(firstTime, 71), PACIFIC);

    expect(days.map((day) => day.steps.length)).toEqual(stepCounts);
    expect(days[1]?.morningTime).toBe(Date.parse(morning));
  });

  test.each([
    ['Asia/Kolkata', '2027-02-21T01:30Z'],
    ['Pacific/Kiritimati', '2027-02-20T17:00Z'],
    ['Etc/GMT+9', '2027-02-21T16:00Z'],
  ])('puts the second morning in %s at %s', (timeZone, expected) => {
    const days = groupStepsByDay(createSteps('2027-02-20T09:00Z', 48), timeZone);

    expect(days[1]?.morningTime).toBe(Date.parse(expected));
  });

  test('omits a last day that ends before 07:00', () => {
    expect(groupStepsByDay(createSteps('2027-02-20T08:00Z', 31), PACIFIC)).toHaveLength(1);
  });
});

describe('getChartSteps', () => {
  const steps = createSteps('2027-03-12T20:00Z', 96);

  test.each([
    [
      'the next 24 hours on the first day',
      '2027-03-12T20:10Z',
      '2027-03-12T20:00',
      '2027-03-13T19:00',
    ],
    [
      'midnight to midnight on a full day',
      '2027-03-13T15:00Z',
      '2027-03-13T08:00',
      '2027-03-14T07:00',
    ],
    [
      '23 hours when the clocks go forward',
      '2027-03-14T14:00Z',
      '2027-03-14T08:00',
      '2027-03-15T06:00',
    ],
    [
      'the last 24 hours on the last day',
      '2027-03-16T14:00Z',
      '2027-03-15T20:00',
      '2027-03-16T19:00',
    ],
  ])('returns %s', (_, anchorTime, firstTime, lastTime) => {
    const actual = getValidTimeRange(getChartSteps(steps, Date.parse(anchorTime), PACIFIC));

    expect(actual).toEqual([`${firstTime}:00.000Z`, `${lastTime}:00.000Z`]);
  });
});
