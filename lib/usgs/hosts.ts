/** The only hosts that the app contacts. */
export const HOSTS = {
  basemap: 'https://basemap.nationalmap.gov',
  carto: 'https://carto.nationalmap.gov',
  elevation: 'https://elevation.nationalmap.gov',
  census: 'https://geocoding.geo.census.gov',
};

export type Hosts = typeof HOSTS;

export const serviceUrl = (host: string, name: string, kind = 'MapServer') =>
  `${host}/arcgis/rest/services/${name}/${kind}`;

/** Spaces become %20: the servers refuse a `+` in a `where` clause. */
export const withQuery = (url: string, parameters: Record<string, string | number | boolean>) =>
  `${url}?${Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')}`;
