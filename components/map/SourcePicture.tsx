import Svg, { G, Path, Rect } from 'react-native-svg';
import type { MapSource } from '@/lib/tiles/mapSource';

const INKS = {
  topo: {
    ground: '#F4F1E6',
    woods: '#D3E5BF',
    water: '#B5D9F0',
    contour: '#B48A5E',
    trail: '#3A3A3A',
  },
  hybrid: {
    ground: '#7C765C',
    woods: '#35492F',
    water: '#1F3B4D',
    contour: '#E2B077',
    trail: '#FFFFFF',
  },
};

const HILL = 'M-14 0C-14-9-5-12 3-10S16-4 14 3 5 11-3 10-14 7-14 0Z';

/** A little landscape in the colors of a map source. */
export function SourcePicture({ source }: { source: MapSource }) {
  const ink = INKS[source];
  return (
    <Svg width="100%" height={76} viewBox="0 0 160 76" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={76} fill={ink.ground} />
      <Path d="M0 0H52C70 22 58 44 88 60S140 62 160 70V76H0Z" fill={ink.woods} />
      <G fill="none" stroke={ink.contour}>
        {[0.6, 1.3, 2.1, 3, 4, 5.2].map((scale, ring) => (
          <Path
            key={scale}
            d={HILL}
            transform={`translate(${114 - ring * 2} ${26 + ring}) scale(${scale})`}
            strokeWidth={(ring === 3 ? 1.6 : 0.8) / scale}
          />
        ))}
      </G>
      <Path d="M0 50C14 42 30 48 34 58S22 76 14 76H0Z" fill={ink.water} />
      <Path
        d="M20 0C30 26 62 18 72 38S100 40 112 27"
        fill="none"
        stroke={ink.trail}
        strokeWidth={1.4}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}
