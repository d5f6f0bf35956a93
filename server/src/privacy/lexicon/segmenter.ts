import { Jieba } from '@node-rs/jieba';
import { dict } from '@node-rs/jieba/dict.js';

import { once } from './once';

export const segmenter = once(() => Jieba.withDict(dict));
