import type { Coordinate } from '../../src/geometry/track.js';
import { seedUsers } from './users.js';

interface RouteDefinition {
  name: string;
  areaName: string;
  owner: (typeof seedUsers)[keyof typeof seedUsers];
  /** Space-separated `lat,lng` pairs. The route takes mapped paths between them. */
  waypoints: string;
  /** By default a route avoids obstacles, and both of its ends are public. */
  isCrossingSteps?: boolean;
  isEndPrivate?: boolean;
}

const { maya, tom, priya, aino, sam, hannah } = seedUsers;

const definitions: RouteDefinition[] = [
  {
    name: 'Kaisaniemi Park loop',
    areaName: 'Kaisaniemi',
    owner: aino,
    waypoints: `60.17385,24.9443 60.1752,24.9422 60.1765,24.9424 60.1762,24.9455 60.1758,24.9498
      60.1741,24.9495 60.17385,24.9443`,
  },
  {
    name: 'Botanic Garden wander',
    areaName: 'Kaisaniemi',
    owner: priya,
    waypoints: `60.17495,24.9498 60.1756,24.9490 60.1758,24.9468 60.1761,24.9446 60.1750,24.9444
      60.1745,24.9452 60.1746,24.9478 60.17495,24.9498`,
  },
  {
    name: 'Esplanade stroll',
    areaName: 'Kaartinkaupunki',
    owner: maya,
    waypoints: `60.1674,24.9443 60.1675,24.9476 60.16755,24.9508 60.1657,24.9510 60.1652,24.9490
      60.1660,24.9460 60.1674,24.9443`,
  },
  {
    name: 'Swings and back',
    areaName: 'Kaisaniemi',
    owner: hannah,
    waypoints: `60.1731,24.9443 60.1743,24.9444 60.1744,24.9470 60.1743,24.9491 60.1734,24.9483
      60.1734,24.9468 60.1731,24.9443`,
  },
  {
    name: 'Old Church Park nap lap',
    areaName: 'Kamppi',
    owner: sam,
    waypoints: `60.1660,24.9414 60.1668,24.9404 60.1668,24.9388 60.1661,24.9383 60.1653,24.9394
      60.1651,24.9428 60.1657,24.9439 60.1660,24.9414`,
  },
  {
    name: 'Siltasaari waterside',
    areaName: 'Siltasaari',
    owner: tom,
    waypoints: `60.1769,24.9500 60.1773,24.9470 60.1779,24.9449 60.1789,24.9467 60.1785,24.9488
      60.1781,24.9498 60.1769,24.9500`,
  },
  {
    name: 'Töölönlahti Park paths',
    areaName: 'Kluuvi',
    owner: priya,
    waypoints: `60.1746,24.9376 60.1753,24.9366 60.1763,24.9363 60.1772,24.9366 60.1781,24.9382
      60.1765,24.9384 60.1746,24.9384 60.1746,24.9376`,
  },
  {
    name: 'Senate Square and the cafés',
    areaName: 'Kruununhaka',
    owner: aino,
    waypoints: `60.1690,24.9510 60.1708,24.9507 60.1708,24.9491 60.1698,24.9455 60.1677,24.9457
      60.1679,24.9509 60.1690,24.9510`,
  },
  {
    name: 'Station Square circuit',
    areaName: 'Kluuvi',
    owner: sam,
    waypoints: `60.1707,24.9448 60.1720,24.9434 60.1738,24.9434 60.1740,24.9485 60.1722,24.9482
      60.1712,24.9467 60.1707,24.9448`,
  },
  {
    name: 'Three parks, with a sling',
    areaName: 'Kamppi',
    owner: hannah,
    isCrossingSteps: true,
    waypoints: `60.1653,24.9394 60.1662,24.9394 60.16637,24.94085 60.1651,24.9435 60.1674,24.9443
      60.1675,24.9476 60.1698,24.9474 60.1730,24.9451 60.17298,24.9455 60.1739,24.9460`,
  },
  {
    name: 'Long Bridge to the bay',
    areaName: 'Hakaniemi',
    owner: tom,
    isEndPrivate: true,
    waypoints: `60.1782,24.9503 60.1759,24.9499 60.1763,24.9445 60.1771,24.9421 60.1750,24.9422
      60.1731,24.9432 60.1720,24.9445`,
  },
  {
    name: 'Kiasma and the library lawn',
    areaName: 'Kluuvi',
    owner: maya,
    waypoints: `60.1710,24.9376 60.1722,24.9354 60.1727,24.9364 60.1744,24.9356 60.1745,24.9382
      60.1728,24.9388 60.1711,24.9390 60.1710,24.9376`,
  },
  {
    name: 'Whole city ramble',
    areaName: 'Keskusta',
    owner: tom,
    waypoints: `60.1699,24.9386 60.1746,24.9384 60.1728,24.9388 60.1706,24.9420 60.1740,24.9428
      60.1771,24.9421 60.1759,24.9499 60.1740,24.9529 60.1708,24.9531 60.1679,24.9510
      60.1648,24.9512 60.1643,24.9441 60.1661,24.9383 60.1690,24.9362 60.1699,24.9386`,
  },
  {
    name: 'University quarter and the park steps',
    areaName: 'Kruununhaka',
    owner: aino,
    isCrossingSteps: true,
    waypoints: `60.1715,24.9506 60.1716,24.9530 60.1740,24.9529 60.1739,24.9490 60.1733,24.9466
      60.17298,24.9454 60.17297,24.9446 60.1721,24.9452 60.1720,24.9480 60.1708,24.9491
      60.1715,24.9506`,
  },
];

function parseWaypoints(waypoints: string): Coordinate[] {
  return waypoints.split(/\s+/).map(pair => {
    const [lat = 0, lng = 0] = pair.split(',').map(Number);
    return { lat, lng };
  });
}

/** Routes in the sample region. Each is published from its owner's walk `walkId`. */
export const sampleRoutes = definitions.map((definition, index) => {
  const idSuffix = `0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
  return {
    ...definition,
    id: `a0000000-${idSuffix}`,
    walkId: `b0000000-${idSuffix}`,
    waypoints: parseWaypoints(definition.waypoints),
  };
});

export type SampleRoute = (typeof sampleRoutes)[number];
