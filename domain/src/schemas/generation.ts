import { array, object } from 'yup';

import { BOOK_CHAPTERS } from '../books';
import { FEELINGS } from '../dreams';
import { DREAM_MAX_CHARACTERS, DREAM_MAX_HIDDEN_WORDS, DREAM_MIN_CHARACTERS } from '../limits';
import { countCharacters } from '../text';
import { localeField, numberField, textField, typedField, uuidField } from './fields';

// Left as it was sent, because the preview's spans index it.
const dreamTextField = () =>
  typedField()
    .required('dreamTooShort')
    .test('min', 'dreamTooShort', (text = '') => countCharacters(text) >= DREAM_MIN_CHARACTERS)
    .test('max', 'dreamTooLong', (text = '') => countCharacters(text) <= DREAM_MAX_CHARACTERS);

export const feelingField = () =>
  textField().oneOf(FEELINGS, 'feelingRequired').required('feelingRequired');

export const dreamPreviewSchema = object({
  text: dreamTextField(),
  locale: localeField(),
  hide: array(typedField().defined()).typeError('invalid').max(DREAM_MAX_HIDDEN_WORDS),
});

export const dreamRequestSchema = dreamPreviewSchema.shape({
  feeling: feelingField(),
  requestId: uuidField(),
});

export const chapterRequestSchema = object({
  index: numberField().required().integer().min(1).max(BOOK_CHAPTERS),
  locale: localeField(),
});
