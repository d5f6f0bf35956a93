import { findChineseNames } from '../chinese/chineseNames';
import type { Finding } from '../finding';
import { findAlphabeticNames } from './alphabeticNames';
import { identifyPeople } from './people';

export const findNames = (text: string, typed: string): Finding[] =>
  identifyPeople([...findAlphabeticNames(text, typed), ...findChineseNames(text)]);
