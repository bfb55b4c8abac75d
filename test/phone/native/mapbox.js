const all = (screen, pattern) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && pattern.test(type));

/** Undoes the wrapping that @rnmapbox/maps puts around every style value. */
const unwrapped = ({ type, value }) => (type === 'array' ? value.map(unwrapped) : value);

/** The props that the native map's views hold, once the map has been laid out. */
export function nativeMap({ act, screen }) {
  const { MapView } = require('@rnmapbox/maps');
  const layout = { x: 0, y: 0, width: 390, height: 760 };
  if (all(screen, /^RNMBXMapView$/).length === 0)
    act(() =>
      screen.UNSAFE_getByType(MapView).children[0].props.onLayout({ nativeEvent: { layout } }),
    );

  const propsOf = (pattern) => all(screen, pattern).map(({ props }) => props);
  const [view] = propsOf(/^RNMBXMapView$/);
  const style = JSON.parse(view.styleURL);
  const layers = propsOf(/^RNMBX\w+Layer$/);

  return {
    view,
    style,
    layers,
    camera: propsOf(/^RNMBXCamera$/)[0],
    images: propsOf(/^RNMBXImages$/)[0].images,
    sources: Object.fromEntries(propsOf(/^RNMBX\w+Source$/).map((props) => [props.id, props])),
    /** Layer ids from the bottom up. One whose `belowLayerID` names nothing is never drawn. */
    stack: style.layers.flatMap(({ id }) =>
      layers.filter(({ belowLayerID }) => belowLayerID === id).map((layer) => layer.id),
    ),
    styleOf: (id) =>
      Object.fromEntries(
        Object.entries(layers.find((layer) => layer.id === id).reactStyle).map(
          ([name, { stylevalue }]) => [name, unwrapped(stylevalue)],
        ),
      ),
  };
}
