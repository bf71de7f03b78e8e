/**
 * The US National Weather Service heat index, in °C.
 * @param {number} tempC
 * @param {number} r Relative humidity in percent.
 */
export function heatIndexC(tempC, r) {
  const t = tempC * 1.8 + 32;
  let index = 0.5 * (t + 61 + 1.2 * (t - 68) + 0.094 * r);
  if ((index + t) / 2 >= 80) {
    index =
      -42.379 +
      2.04901523 * t +
      10.14333127 * r -
      0.22475541 * t * r -
      0.00683783 * t * t -
      0.05481717 * r * r +
      0.00122874 * t * t * r +
      0.00085282 * t * r * r -
      0.00000199 * t * t * r * r;
    if (r < 13 && t >= 80 && t <= 112) {
      index -= ((13 - r) / 4) * Math.sqrt((17 - Math.abs(t - 95)) / 17);
    } else if (r > 85 && t >= 80 && t <= 87) {
      index += ((r - 85) / 10) * ((87 - t) / 5);
    }
  }
  return (index - 32) / 1.8;
}
