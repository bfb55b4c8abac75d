import { strToU8, zipSync } from 'fflate';

export const TRIP_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="A test" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="40.080" lon="-105.590"><ele>2500</ele><name xmlns="">001</name></wpt>
  <wpt lat="40.086" lon="-105.580"><name>Cañon Spring – cold</name><type>Water</type></wpt>
  <wpt lat="40.074" lon="-105.572"><name><![CDATA[Tom &]]> &#220;</name><desc>Two
lines</desc></wpt>
  <trk>
    <name>Ridge walk</name>
    <trkseg>
      <trkpt lat="40.078" lon="-105.588"><ele>2400</ele><time>2026-07-04T15:00:00Z</time></trkpt>
      <trkpt lat="40.078" lon="-105.584"><ele>2450</ele><time>2026-07-04T15:10:00Z</time></trkpt>
      <trkpt lat="40.078" lon="-105.580"><ele>2520</ele><time>2026-07-04T15:20:00Z</time></trkpt>
    </trkseg>
    <trkseg>
      <trkpt lat="40.079" lon="-105.578"><ele>2520</ele><time>2026-07-04T15:40:00Z</time></trkpt>
      <trkpt lat="40.081" lon="-105.574"><ele>2470</ele><time>2026-07-04T15:50:00Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>
`;

export const CACHES_LOC = `<?xml version="1.0" encoding="UTF-8"?>
<loc version="1.0" src="A test">
  <waypoint>
    <name id="GCH001"><![CDATA[Marmot’s Pantry by Pika]]></name>
    <coord lat="40.083" lon="-105.586"/>
    <difficulty>2</difficulty><terrain>3.5</terrain><container>8</container>
  </waypoint>
  <waypoint>
    <name id="GCH002">Under the Old Bridge by Dipper</name>
    <coord lat="40.079" lon="-105.577"/>
  </waypoint>
</loc>
`;

const cache = (code, lat, title, hint) => `
  <wpt lat="${lat}" lon="-105.583"><name>${code}</name><type>Geocache|Traditional Cache</type>
    <groundspeak:cache xmlns:groundspeak="http://www.groundspeak.com/cache/1/0/1">
      <groundspeak:name>${title}</groundspeak:name>
      <groundspeak:container>Regular</groundspeak:container>
      <groundspeak:difficulty>1.5</groundspeak:difficulty>
      <groundspeak:terrain>2</groundspeak:terrain>
      <groundspeak:encoded_hints>${hint}</groundspeak:encoded_hints>
    </groundspeak:cache>
  </wpt>`;

const caches = [
  cache('GCH101', 40.12, 'Far Lookout', 'Look up'),
  cache(
    'GCH102',
    40.084,
    'Rock &amp;amp; Roll',
    'Behind the&lt;br&gt;&lt;b&gt;split&lt;/b&gt; boulder',
  ),
];

export const POCKET_QUERY = zipSync(
  {
    '1234.gpx': strToU8(`<gpx version="1.0">${caches.join('')}</gpx>`),
    '1234-wpts.gpx': strToU8(
      '<gpx version="1.0"><wpt lat="40.09" lon="-105.583"><name>PKH102</name><desc>Parking</desc></wpt></gpx>',
    ),
    '__MACOSX/._1234.gpx': Uint8Array.of(0, 5, 22, 7),
  },
  { mtime: '2026-07-04T12:00' },
);
