import { findConflict } from './findConflict';

it('steps contradict both claims', () => {
  const conflict = findConflict({ buggyFriendly: true, stepFree: true }, ['steps']);
  expect(conflict.claimLabels).toEqual(['buggy-friendly', 'step-free']);
});

it('a kissing gate contradicts only buggy-friendly', () => {
  const conflict = findConflict({ buggyFriendly: true, stepFree: true }, ['kissingGate']);
  expect(conflict.claimLabels).toEqual(['buggy-friendly']);
});

it('names only the obstacles that contradict a claim', () => {
  const conflict = findConflict({ buggyFriendly: false, stepFree: true }, ['ford', 'stile']);
  expect(conflict.obstacleKinds).toEqual(['stile']);
});

it('a route without claims has no conflict', () => {
  expect(findConflict({ buggyFriendly: false, stepFree: null }, ['steps'])).toBeNull();
});
