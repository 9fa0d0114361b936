import { describeFinding, describePositions, listUncheckedNotes } from './describeReport';

const wholeRoute = { distanceM: 2000, isPartlyHidden: false };
const maskedRoute = { distanceM: 2500, isPartlyHidden: true };

function buildReport(overrides = {}) {
  return { obstacles: [], checkedM: 2000, offPathM: 0, outsideMapM: 0, ...overrides };
}

describe('describeFinding', () => {
  it('names each kind of obstacle once', () => {
    const obstacles = ['steps', 'stile', 'steps', 'ford'].map(kind => ({ kind }));
    expect(describeFinding(wholeRoute, buildReport({ obstacles }), 'km')).toBe(
      'The map shows steps, a stile and a ford',
    );
  });

  it('speaks for the whole route when all of it was checked', () => {
    expect(describeFinding(wholeRoute, buildReport(), 'km')).toBe('No obstacles mapped');
  });

  it('speaks only for the checked length of a masked route', () => {
    expect(describeFinding(maskedRoute, buildReport(), 'mi')).toBe(
      'No obstacles mapped on the 1.2 mi we checked',
    );
  });

  it('claims nothing for a route that follows no mapped path', () => {
    expect(describeFinding(wholeRoute, buildReport({ checkedM: 0, offPathM: 2000 }), 'km')).toBe(
      'We couldn’t check this route',
    );
  });
});

it('gives the unchecked length for each reason', () => {
  const report = buildReport({ checkedM: 1200, outsideMapM: 740, offPathM: 60 });
  expect(listUncheckedNotes(maskedRoute, report, 'km')).toEqual([
    '0.5 km not checked: hidden for privacy',
    '0.7 km not checked: outside our detailed maps',
    '0.06 km not checked: away from mapped paths',
  ]);
});

it.each([
  [[30], 'At the start'],
  [[400, 1600], 'At 0.4 km and 1.6 km'],
  [[400, 800, 1200, 1600], 'At 0.4 km, 0.8 km and 2 more'],
])('describes positions %j as "%s"', (distancesM, expectedText) => {
  expect(describePositions(distancesM, 'km')).toBe(expectedText);
});
