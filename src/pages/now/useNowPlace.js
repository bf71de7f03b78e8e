import { useMemo } from 'react';
import { useOnline } from '../../api/device/useOnline';
import { usePosition } from '../../api/device/usePosition';
import { useTownName } from '../../api/places/useTownName';
import { useForecast, useKnownForecast, useLastCell } from '../../api/weather/useForecast';
import { useSetting } from '../../redux/hooks';
import { cellLabel, spotAt } from '../../utils/geo/grid';

/**
 * Which place Now is about, and its weather: the place the rider picked, else where they are, else
 * where they last were. The name and the forecast always come from the same spot.
 */
export function useNowPlace() {
  const place = useSetting('place');
  const position = usePosition(!place);
  const online = useOnline();

  const here = useMemo(() => position.cell && spotAt(position.cell), [position.cell]);
  const hereForecast = useKnownForecast(here);
  const lastCell = useLastCell(hereForecast && position.cell);
  const last = useMemo(() => (!place && lastCell ? spotAt(lastCell) : null), [place, lastCell]);
  const lastForecast = useKnownForecast(last);

  const wanted = place ?? here ?? last;
  const { forecast, problem, isFetching, refetch } = useForecast(wanted);
  const fallsBack = !forecast && !!lastForecast;
  const spot = fallsBack ? last : wanted;
  const town = useTownName(place || !spot ? null : spot.cell);

  return {
    place,
    spot,
    name: place?.name ?? town ?? (spot ? cellLabel(spot.cell) : 'Your location'),
    namedByMapbox: !!town,
    forecast: fallsBack ? lastForecast : forecast,
    elsewhere: fallsBack || position.problem !== null,
    problem,
    offline: !online || problem === 'offline',
    locationProblem: position.problem,
    isFetching,
    refresh: () => Promise.all([wanted && refetch(), !place && position.refetch()]),
  };
}
