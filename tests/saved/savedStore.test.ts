import { recordRecent, removeSubject, savedStore, saveSubject } from '@/saved/savedStore';

import { BUOY, CANYON } from './subjects';

const { state } = savedStore;
const NEAR_CANYON = { ...CANYON, lat: CANYON.lat + 0.004, name: '445 m north' };
const BEYOND_CANYON = { ...CANYON, lat: CANYON.lat + 0.005, name: '556 m north' };

beforeEach(() => savedStore.load());

test('a point within 500 m of a saved spot is not saved again', () => {
  [CANYON, NEAR_CANYON].forEach(saveSubject);

  expect(state.saved).toEqual([CANYON]);
});

test('a point beyond 500 m is a spot of its own', () => {
  [CANYON, BEYOND_CANYON].forEach(saveSubject);

  expect(state.saved).toEqual([CANYON, BEYOND_CANYON]);
});

test('removing a point between two saved spots removes only the nearer one', () => {
  [CANYON, BEYOND_CANYON].forEach(saveSubject);

  removeSubject(NEAR_CANYON);

  expect(state.saved).toEqual([CANYON]);
});

test('a reopened subject moves to the top of Recent without repeating', () => {
  [BUOY, CANYON, BUOY].forEach(recordRecent);

  expect(state.recent).toEqual([BUOY, CANYON]);
});

test('Recent keeps the newest 8 subjects', () => {
  [...'0123456789'].forEach((id) => recordRecent({ kind: 'buoy', id, name: id }));

  expect(state.recent.map(({ name }) => name)).toEqual([...'98765432']);
});
