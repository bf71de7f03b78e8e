/**
 * The water on a road, as one layer for each hour of rain. Drying takes the newest water and
 * run-off the oldest, so a layer's fate never depends on older ones, and forgetting those leaves
 * what a shorter history would have given. Each layer is added and removed once.
 */
export class WaterFilm {
  constructor() {
    /** Oldest first. @type {{ time: number, mm: number }[]} */
    this.layers = [];
    this.mm = 0;
  }

  /** @param {number} mm @param {number} time */
  add(mm, time) {
    this.layers.push({ time, mm });
    this.mm += mm;
  }

  /** @param {number} mm */
  evaporate(mm) {
    const { layers } = this;
    while (layers.length) {
      const newest = layers[layers.length - 1];
      if (newest.mm > mm) {
        newest.mm -= mm;
        this.mm -= mm;
        return;
      }
      mm -= newest.mm;
      this.mm -= newest.mm;
      layers.pop();
    }
    this.mm = 0;
  }

  /** Sheds the water that fell before `time`, and any above `maxMm`. @param {number} time @param {number} maxMm */
  drain(time, maxMm) {
    const { layers } = this;
    while (layers.length && (layers[0].time < time || this.mm - layers[0].mm >= maxMm)) {
      this.mm -= layers[0].mm;
      layers.shift();
    }
    if (!layers.length) {
      this.mm = 0;
    } else if (this.mm > maxMm) {
      layers[0].mm -= this.mm - maxMm;
      this.mm = maxMm;
    }
  }
}
