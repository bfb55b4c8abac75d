import { useCallback, useEffect, useMemo, useState } from 'react';
import { useApp, useSetting } from '@/components/app/context';
import { useLoaded } from '@/components/app/hooks';
import { Banner } from '@/components/ui/Banner';
import { Choice } from '@/components/ui/Choice';
import type { MaxZoom } from '@/lib/areas/area';
import { stripsAlong } from '@/lib/areas/strip';
import { padded } from '@/lib/geo/bbox';
import { segmentsOf } from '@/lib/trails/track';
import type { Trail } from '@/lib/trails/trail';
import { METERS_PER_MILE } from '@/lib/units/format';
import { DownloadSheet } from './DownloadSheet';

const WIDTHS = [
  { miles: 0.5, imperial: '½ mile', metric: '800 m' },
  { miles: 1, imperial: '1 mile', metric: '1.6 km' },
  { miles: 2, imperial: '2 miles', metric: '3.2 km' },
];

export function StripTool({ trail }: { trail: Trail }) {
  const { library, map } = useApp();
  const units = useSetting('units');
  const [miles, setMiles] = useState(1);
  const [maxZoom, setMaxZoom] = useState<MaxZoom>(16);
  const widthM = miles * METERS_PER_MILE;
  const { value: track, failure } = useLoaded(
    useCallback(() => library.track(trail), [library, trail]),
  );
  const shapes = useMemo(
    () => (track ? stripsAlong(segmentsOf(track), widthM, maxZoom) : []),
    [track, widthM, maxZoom],
  );
  useEffect(() => map.show({ bbox: padded(trail.bbox, widthM * 1.2) }), [map, trail.bbox, widthM]);

  return (
    <DownloadSheet
      title="Download along trail"
      suggestedName={trail.name}
      shapes={shapes}
      maxZoom={maxZoom}
      onMaxZoom={setMaxZoom}
    >
      {failure && <Banner kind="danger" text={failure} />}
      {shapes.length > 1 && (
        <Banner
          text={`It is too long for one area, so it comes as ${shapes.length} numbered sections.`}
        />
      )}
      <Choice
        label="Each side"
        labelAt="beside"
        options={WIDTHS.map((width) => ({ value: width.miles, label: width[units] }))}
        value={miles}
        onChange={setMiles}
      />
    </DownloadSheet>
  );
}
