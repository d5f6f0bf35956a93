import {
  countCharacters,
  localeField,
  PLACE_QUERY_MAX_CHARACTERS,
  textField,
} from '@sonaluna/domain';
import { Router } from 'express';
import { object } from 'yup';

import { parseInput } from '../http/input';
import { searchPlaces } from '.';

const placeQuerySchema = object({
  q: textField()
    .default('')
    .test(
      'max',
      `at most ${PLACE_QUERY_MAX_CHARACTERS} characters`,
      (text) => countCharacters(text) <= PLACE_QUERY_MAX_CHARACTERS,
    ),
  locale: localeField(),
});

export const placeRoutes = (): Router =>
  Router().get('/places', (request, response) => {
    const { q, locale } = parseInput(placeQuerySchema, request.query);
    response.json(searchPlaces(q, locale));
  });
