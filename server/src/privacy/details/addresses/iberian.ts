import { anyOf, WORD_END } from '../../text/patterns';
import { houseNumber, streetPattern, wordOtherThan } from './streetPattern';

const STREET = `(?:${anyOf(`
  calle avenida carrera paseo pasaje calzada bulevar boulevard callejón jirón rua travessa alameda rodovia
`)} |${anyOf('av jr avda cra cl cll blvd trav')}(?:\\. ?| )|c/ ?|r\\. ?)`;
/** Also scenery, so they count only with a house number. */
const LOOSE_STREET = `${anyOf('plaza rambla camino ronda carretera privada cerrada diagonal vía praça estrada largo beco ladeira quadra')} `;

const PARTICLE = `${anyOf('de del la las los el da do das dos')} `;
const NAME_WORD = wordOtherThan(`
  y e o a en em con com que por para pra sin sem un una um uma unos unas al no na se me mi su era estaba estava tava
  había tinha hasta até como muy muito de del la las los el da do das dos as os número num
  vacía vazia oscura escura llena cheia desierta deserta larga
`);
const NAME_PART = `(?:${PARTICLE}){0,2}(?:(?:dr|gral|prof|sta|pres)\\. ?)?${NAME_WORD}`;
const NAME = `(?:\\d{1,2} (?=de ))?${NAME_PART}(?: ${NAME_PART}){0,3}`;

const NUMBER_SIGN = `(?:${anyOf('número num nro no n° n #')}\\.? ?)`;
const NUMBER = houseNumber('veces vezes años horas minutos metros km personas pessoas cuadras');
const UNIT_WORD = anyOf(
  'piso depto dpto departamento int interior apto apt ap apartamento bloco bl casa puerta portal torre lote',
);
const UNIT = `(?:${UNIT_WORD}\\.? ?(?:\\d{1,4}[a-z]?|[a-d])|\\d{1,2}\\.?[oa°](?: ?[b-d]| andar| piso)?|${anyOf('izq izquierda dcha derecha ático entresuelo fundos térreo')}|bajo(?! (?:el|l[ao]s?|una?|mi|tierra|agua)\\b))${WORD_END}`;
const DISTRICT = `${anyOf('colonia col. barrio bairro')} ${NAME_PART}`;
const POSTCODE = `${anyOf('cep cp c.p. código_postal')}:? ?\\d{5}(?:-?\\d{3})?`;
const HOUSE = `,? ${NUMBER_SIGN}?${NUMBER}(?:(?:,| -)? (?:${UNIT}|${DISTRICT}|${POSTCODE})){0,5}`;

/** Spanish and Portuguese put the kind of street first and the number last. */
export const IBERIAN_ADDRESSES = [
  // rua das flores, 12, apto 3
  `${STREET}${NAME}${HOUSE}`,
  // carrera 7 # 12-30
  `${STREET}\\d{1,3}[a-z]?(?: sur| norte| bis)?,? ?${NUMBER_SIGN}\\d{1,4}[a-z]?(?: ?- ?\\d{1,3})?`,
  // plaza del Sol 4
  `${LOOSE_STREET}(?:${PARTICLE}){0,2}(?<proper>${NAME})${HOUSE}`,
  // calle Mayor, but not John R. Smith
  `(?!j?r[. ])${STREET}(?:${PARTICLE}){0,2}(?<proper>${NAME_WORD})`,
  // vivía en olmos 240
  `(?<=(?:(?:viv|mor)[a-z]{1,6} (?:en|na)|mud[a-z]{1,6} (?:a|pra)|(?:direccion|endereco)(?: era)?:?) )${NAME}${HOUSE}`,
  POSTCODE,
].map(streetPattern);
