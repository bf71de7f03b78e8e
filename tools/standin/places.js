/** The stand-in's gazetteer: real places, with approximate positions and heights. */

/** @type {[name: string, region: string, country: string, lat: number, lon: number, elevation: number, zone: string][]} */
const ROWS = [
  ['Milan', 'Lombardy', 'Italy', 45.4643, 9.1895, 122, 'Europe/Rome'],
  ['Sesto San Giovanni', 'Lombardy', 'Italy', 45.5333, 9.2258, 140, 'Europe/Rome'],
  ['Como', 'Lombardy', 'Italy', 45.8082, 9.0832, 201, 'Europe/Rome'],
  ['Bergamo', 'Lombardy', 'Italy', 45.696, 9.6672, 249, 'Europe/Rome'],
  ['Bormio', 'Lombardy', 'Italy', 46.4671, 10.3701, 1225, 'Europe/Rome'],
  ['Stelvio Pass', 'Lombardy', 'Italy', 46.5286, 10.4531, 2757, 'Europe/Rome'],
  ['Bologna', 'Emilia-Romagna', 'Italy', 44.4938, 11.3388, 54, 'Europe/Rome'],
  ['Rome', 'Lazio', 'Italy', 41.8919, 12.5113, 20, 'Europe/Rome'],
  ['Naples', 'Campania', 'Italy', 40.8522, 14.2681, 17, 'Europe/Rome'],
  ['Lecce', 'Apulia', 'Italy', 40.3548, 18.1724, 49, 'Europe/Rome'],
  ['Zürich', 'Zurich', 'Switzerland', 47.3667, 8.5501, 429, 'Europe/Zurich'],
  ['Munich', 'Bavaria', 'Germany', 48.1374, 11.5755, 524, 'Europe/Berlin'],
  ['Berlin', 'Berlin', 'Germany', 52.5244, 13.4105, 74, 'Europe/Berlin'],
  ['Paris', 'Île-de-France', 'France', 48.8534, 2.3488, 42, 'Europe/Paris'],
  ['Paris', 'Texas', 'United States', 33.6609, -95.5555, 183, 'America/Chicago'],
  ['London', 'England', 'United Kingdom', 51.5085, -0.1257, 25, 'Europe/London'],
  ['Brighton', 'England', 'United Kingdom', 50.8284, -0.1395, 19, 'Europe/London'],
  ['Ås', 'Akershus', 'Norway', 59.6647, 10.7947, 94, 'Europe/Oslo'],
  ['東京', 'Tokyo', 'Japan', 35.6895, 139.6917, 44, 'Asia/Tokyo'],
  ['Mumbai', 'Maharashtra', 'India', 19.0728, 72.8826, 8, 'Asia/Kolkata'],
  ['Pune', 'Maharashtra', 'India', 18.5196, 73.8554, 554, 'Asia/Kolkata'],
  ['Phoenix', 'Arizona', 'United States', 33.4484, -112.074, 331, 'America/Phoenix'],
  ['Melbourne', 'Victoria', 'Australia', -37.814, 144.9633, 25, 'Australia/Melbourne'],
  ['Labasa', 'Northern', 'Fiji', -16.4332, 179.3645, 8, 'Pacific/Fiji'],
  ['Matei', 'Northern', 'Fiji', -16.6906, -179.8772, 18, 'Pacific/Fiji'],
];

export const PLACES = ROWS.map(
  ([name, admin1, country, latitude, longitude, elevation, timezone], i) => ({
    id: 1000 + i,
    name,
    latitude,
    longitude,
    elevation,
    timezone,
    country,
    admin1,
  }),
);

/** @param {number} lat @param {number} lon */
export function nearestPlace(lat, lon) {
  /** @param {(typeof PLACES)[number]} place */
  const gap = place => Math.hypot(place.latitude - lat, place.longitude - lon);
  return PLACES.reduce((a, b) => (gap(b) < gap(a) ? b : a));
}

/** @param {string} text */
const plain = text => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

/** Two characters must match exactly, more by prefix; a region must be whole. @param {string} query */
export function findPlaces(query) {
  const [name, region] = query.split(',').map(plain);
  return PLACES.filter(
    place =>
      (name.length > 2
        ? plain(place.name).startsWith(name)
        : name.length === 2 && plain(place.name) === name) &&
      (!region || [place.admin1, place.country].map(plain).includes(region)),
  );
}
