import { groupReports } from '../../map-page/markers/reportGroups';

const createReport = (id: string, lon: number, ageFraction = 0) => ({
  id,
  lat: 0,
  lon,
  ageFraction,
});
const getGroupIds = (...parameters: Parameters<typeof groupReports>) =>
  groupReports(...parameters).map(({ ids }) => ids);

test('groups reports under 1.5 km apart at the highest zoom', () => {
  expect(getGroupIds([createReport('a', 0), createReport('b', 0.013)], 13)).toEqual([['a', 'b']]);
});

test('separates reports over 1.5 km apart at the highest zoom', () => {
  expect(getGroupIds([createReport('a', 0), createReport('b', 0.014)], 13)).toEqual([['a'], ['b']]);
});

test('groups distant reports whose minimum-size blobs overlap', () => {
  expect(getGroupIds([createReport('a', 0), createReport('b', 1)], 4)).toEqual([['a', 'b']]);
});

test('groups across the antimeridian', () => {
  const reports = [createReport('a', 179.998), createReport('b', -179.998)];

  expect(getGroupIds(reports, 13)).toEqual([['a', 'b']]);
});

test('a group has the position and age of its newest report', () => {
  const [group] = groupReports([createReport('a', 0.01, 0.2), createReport('b', 0, 0.9)], 13);

  expect(group).toMatchObject({ lon: 0.01, ageFraction: 0.2 });
});
