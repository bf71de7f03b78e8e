/** @import { PlaceSearch } from '../../utils/types' */
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { tidy } from '../../utils/format/text';
import { MINUTE } from '../../utils/time/durations';
import { config } from '../config';
import { EXPLANATION, kindOf } from '../problem';
import { searchMapbox } from './mapbox';
import { searchOpenMeteo } from './openMeteo';

const DEBOUNCE_MS = 300;
const SUGGEST_FROM = 3;
const MAX_CHARACTERS = 100;
const MAX_WORDS = 20;

/**
 * Suggestions for the text in a field. Results belong to their text, so a late reply is never shown.
 * @param {string} text
 * @returns {PlaceSearch}
 */
export function usePlaceSearch(text) {
  const query = tidy(text);
  const [asked, setAsked] = useState('');
  const tooLong = query.length > MAX_CHARACTERS || query.split(/[ ,;-]+/).length > MAX_WORDS;
  const suggests = query.length >= SUGGEST_FROM;

  useEffect(() => {
    const timer = suggests ? setTimeout(() => setAsked(query), DEBOUNCE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [query, suggests]);

  const source = config.mapboxToken ? 'mapbox' : 'open-meteo';
  const enabled = query !== '' && query === asked && !tooLong;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', query.toLowerCase()],
    queryFn: ({ signal }) => (source === 'mapbox' ? searchMapbox : searchOpenMeteo)(query, signal),
    enabled,
    staleTime: Infinity,
    gcTime: source === 'mapbox' ? 0 : MINUTE,
  });

  const problem = isFetching ? null : kindOf(error);
  let message = null;
  if (tooLong) {
    message = `That's too long for a place name. Use up to ${MAX_CHARACTERS} characters and ${MAX_WORDS} words.`;
  } else if (problem) {
    message = `Search unavailable. ${EXPLANATION[problem]}`;
  } else if (data?.length === 0) {
    message = `No places match “${query}”. Try a nearby town, or add its country after a comma.`;
  } else if (!data && (suggests || enabled)) {
    message = 'Searching…';
  }
  return {
    places: data ?? [],
    message,
    source,
    submit: () => (enabled && problem ? refetch() : setAsked(query)),
  };
}
