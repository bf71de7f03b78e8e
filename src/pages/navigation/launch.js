import { riderStore } from '../../api/device/storage';
import { readForecast, readLastCell } from '../../api/weather/forecastCache';
import { withDefaults } from '../../redux/defaults';
import { loadSettings } from '../../redux/persistence/load';
import { spotAt } from '../../utils/geo/grid';

/** The least that must be read to show a verdict. It needs neither the network nor a position. */
export async function readLaunch() {
  const [saved, lastCell] = await Promise.all([loadSettings(riderStore), readLastCell()]);
  const settings = withDefaults(saved.settings);
  const spot = settings.place ?? (lastCell && spotAt(lastCell));
  return { saved, settings, lastCell, spot, forecast: spot && (await readForecast(spot)) };
}

/** @typedef {Awaited<ReturnType<typeof readLaunch>>} Launch */
