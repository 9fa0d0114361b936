import { readGpx } from './readGpx';

const POINTS = '<trkpt lat="51.5" lon="-3"/><trkpt lat="51.501" lon="-3"/>';
const wrapGpx = content =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>\n`;
const wrapTrack = points => wrapGpx(`<trk><trkseg>${points}</trkseg></trk>`);
const readFirstPoint = async children =>
  (await readGpx(wrapTrack(`<trkpt lat="51.4" lon="-3">${children}</trkpt>${POINTS}`)))
    .segments[0][0];

test('reads position, elevation and time', async () => {
  expect(await readFirstPoint('<ele> 12.5 </ele><time>2026-05-01T09:00:00Z</time>')).toEqual({
    lat: 51.4,
    lng: -3,
    altitudeM: 12.5,
    timestampMs: Date.UTC(2026, 4, 1, 9),
  });
});

test('reads a point without elevation or time', async () => {
  expect(await readFirstPoint('<ele/>')).toMatchObject({ altitudeM: null, timestampMs: null });
});

test.each(['2026-05-01T10:00:00+01:00', '2026-05-01T09:00:00', '2026-05-01 09:00:00.000Z'])(
  'reads the time %s as 09:00 UTC',
  async time => {
    const point = await readFirstPoint(`<time>${time}</time>`);
    expect(point.timestampMs).toBe(Date.UTC(2026, 4, 1, 9));
  },
);

test.each(['0001-01-01T00:00:00Z', '1970-01-01T00:00:00Z', 'noon'])(
  'ignores the time %s',
  async time => {
    expect((await readFirstPoint(`<time>${time}</time>`)).timestampMs).toBeNull();
  },
);

test('ignores vendor extensions that reuse GPX element names', async () => {
  const point = await readFirstPoint('<ele>5</ele><extensions><x:ele>900</x:ele></extensions>');
  expect(point.altitudeM).toBe(5);
});

test('keeps the segments of several tracks apart', async () => {
  const segment = `<trkseg>${POINTS}</trkseg>`;
  const gpx = await readGpx(wrapGpx(`<trk>${segment}${segment}</trk><trk>${segment}</trk>`));
  expect(gpx.segments.map(points => points.length)).toEqual([2, 2, 2]);
});

test('reads a GPX 1.0 route with its top-level name', async () => {
  const points = POINTS.replaceAll('trkpt', 'rtept');
  const gpx = await readGpx(`<gpx version="1.0"><name>Canal</name><rte>${points}</rte></gpx>`);
  expect(gpx).toMatchObject({ name: 'Canal', segments: [[{ lat: 51.5 }, { lat: 51.501 }]] });
});

test('prefers the track when a file also has a route', async () => {
  const route = '<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte>';
  const gpx = await readGpx(wrapGpx(`${route}<trk><trkseg>${POINTS}</trkseg></trk>`));
  expect(gpx.segments).toMatchObject([[{ lat: 51.5 }, { lat: 51.501 }]]);
});

test('reads a name in CDATA and not the name of a waypoint or the author', async () => {
  const gpx = await readGpx(
    wrapGpx(
      '<metadata><author><name>Sam</name></author></metadata><wpt lat="1" lon="1"><name>Gate</name></wpt>' +
        `<trk><name><![CDATA[Ducks & <geese>]]></name><trkseg>${POINTS}</trkseg></trk>`,
    ),
  );
  expect(gpx.name).toBe('Ducks & <geese>');
});

test('reads a file that starts with a byte-order mark', async () => {
  expect((await readGpx(`\uFEFF${wrapTrack(POINTS)}`)).segments[0]).toHaveLength(2);
});

test('reads elements with a namespace prefix', async () => {
  const xml = wrapTrack(POINTS).replace(/<(\/?)(gpx|trk)/g, '<$1g:$2');
  expect((await readGpx(xml)).segments[0]).toHaveLength(2);
});

test('reads every point of a file that spans several chunks', async () => {
  expect((await readGpx(wrapTrack(POINTS.repeat(10_000)))).segments[0]).toHaveLength(20_000);
});

test('leaves a custom entity unexpanded', async () => {
  const xml = `<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx><trk><name>&a;</name><trkseg>${POINTS}</trkseg></trk></gpx>`;
  expect((await readGpx(xml)).name).toBe('&a;');
});

test.each([
  ['KML', '<?xml version="1.0"?><kml><Document/></kml>'],
  ['JSON', '{"type":"FeatureCollection"}'],
  ['an empty file', ''],
])('refuses %s as not GPX', async (_format, content) => {
  await expect(readGpx(content)).rejects.toThrow('That isn’t a GPX file');
});

test('refuses a truncated file', async () => {
  await expect(readGpx(wrapTrack(POINTS).slice(0, -30))).rejects.toThrow('incomplete');
});

test('names the point whose position is invalid', async () => {
  await expect(readGpx(wrapTrack(`${POINTS}<trkpt lat="51,5" lon="-3"/>`))).rejects.toThrow(
    'Point 3 in that file has no valid position (lat “51,5”',
  );
});
