import { range } from 'd3-array';

import { createChartLayout } from '@/forecast/chartLayout';

import { createCell, getValidTime } from '../support/fixtures';

function createSteps(hours: number[]) {
  return hours.map((hour) => createCell({ validTime: getValidTime(hour) }));
}

test('3-hourly steps get wider columns than hourly ones', () => {
  const { columns } = createChartLayout(createSteps([0, 1, 2, 5, 8]), 100);

  expect(columns.map((column) => Math.round(column.width))).toEqual([10, 10, 20, 30, 30]);
});

test('a single step fills the chart', () => {
  expect(createChartLayout(createSteps([0]), 100).columns).toMatchObject([{ left: 0, width: 100 }]);
});

test('labels are 3 hours apart and clear of the edges', () => {
  const { labeledColumns } = createChartLayout(createSteps(range(24)), 330);

  expect(labeledColumns.map((column) => column.step)).toEqual(createSteps(range(1, 24, 3)));
});
