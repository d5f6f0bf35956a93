import { object } from 'yup';

import { CODE_DIGITS } from '../limits';
import { localeField, typedField } from './fields';

const EMAIL_MAX_CHARACTERS = 254;

// NFKC turns the full-width letters and digits of a Chinese keyboard into plain ones.
const withoutFormatting = (text: string) => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

export const emailField = () =>
  typedField((text) => withoutFormatting(text).trim().toLowerCase())
    .required('emailInvalid')
    .max(EMAIL_MAX_CHARACTERS, 'emailInvalid')
    .email('emailInvalid')
    .matches(/@[^@.]+\./, 'emailInvalid');

const codeField = () =>
  typedField((text) => withoutFormatting(text).replace(/[\s\p{Pd}]/gu, ''))
    .required('codeIncomplete')
    .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'codeIncomplete');

export const codeRequestSchema = object({ email: emailField(), locale: localeField() });

export const codeCheckSchema = object({ email: emailField(), code: codeField() });
