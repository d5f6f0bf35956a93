import { anyOf } from '../text/patterns';

export const LABEL = '[a-zа-я0-9][a-zа-я0-9-]{0,62}';

const DOT_WORD = anyOf('dot punto ponto точка тчк дот');
export const SPOKEN_DOT = `(?: ${DOT_WORD} | ?[[({] ?(?:${DOT_WORD}|\\.) ?[\\])}] ?| ?点 ?)`;

export const COMMON_ENDING = anyOf(`
  com net org edu gov info biz io app dev xyz co me tv uk us ca au nz ie eu de fr
  ru su ua by kz рф ру ком нет орг cn tw hk es mx ar cl pe ve uy br pt
`);
