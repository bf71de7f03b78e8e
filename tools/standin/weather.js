const HOUR = 3_600_000;

/**
 * The provider's values at one stamp, under the provider's names. Rain, its probability and gusts
 * cover the hour that ends there.
 * @typedef {(at: { lat: number, lon: number, elevation: number, time: number }) => Record<string, number | null>} Weather
 */

/** @type {Weather} */
export const calmWeather = () => ({
  temperature_2m: 15,
  relative_humidity_2m: 50,
  precipitation: 0,
  precipitation_probability: 0,
  wind_speed_10m: 10,
  wind_gusts_10m: 15,
  wind_direction_10m: 270,
  visibility: 24140,
  weather_code: 1,
  is_day: 1,
});

/** @param {number} value */
const tenth = value => Math.round(value * 10) / 10;

/** Made-up weather: a daily cycle, and a front that passes every 31 hours. @type {Weather} */
export function sampleWeather({ lat, lon, elevation, time }) {
  const solarHour = (((time / HOUR + lon / 15) % 24) + 24) % 24;
  const warmth = Math.cos(((solarHour - 14) * Math.PI) / 12);
  const phase = ((time / HOUR - lon * 1.3 + lat * 0.7) * 2 * Math.PI) / 31;
  const front = Math.max(0, Math.sin(phase)) ** 4;
  const temperature = 28 - Math.abs(lat) * 0.25 + 5 * warmth - 3 * front - elevation * 0.0055;
  const rain = Math.max(0, front - 0.55) * 7;
  return {
    temperature_2m: tenth(temperature),
    relative_humidity_2m: Math.round(55 - 12 * warmth + 30 * front),
    precipitation: tenth(rain),
    precipitation_probability: Math.round(90 * front),
    wind_speed_10m: tenth(9 + 3 * warmth + 15 * front),
    wind_gusts_10m: tenth(18 + 5 * warmth + 30 * front),
    wind_direction_10m: Math.round(240 + 60 * Math.cos(phase)),
    visibility: Math.round(24000 - 20000 * front),
    weather_code: rain > 0.1 ? (temperature < 1 ? 73 : 61) : 2,
    is_day: Math.abs(solarHour - 12) < 6.5 ? 1 : 0,
  };
}
