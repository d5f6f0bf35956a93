import type { Names } from './model';

/** Names that the sources lack or have out of date, by an area's code or a country and town. */
const CORRECTIONS: Record<string, Partial<Names>> = {
  'AR.01': { ru: 'провинция Буэнос-Айрес' },
  'AR.07': { es: 'Ciudad Autónoma de Buenos Aires', 'pt-BR': 'Buenos Aires', zh: '布宜诺斯艾利斯' },
  'BY.02': { en: 'Gomel', ru: 'Гомельская область', zh: '戈梅利州' },
  'ES.29': { es: 'Comunidad de Madrid' },
  'ES.60': { es: 'Comunidad Valenciana', 'pt-BR': 'Comunidade Valenciana' },
  'KZ.10': {
    ru: 'Туркестанская область',
    zh: '突厥斯坦州',
    es: 'Turkestán',
    'pt-BR': 'Turquestão',
  },
  'KZ.12510143': { ru: 'Абайская область' },
  'KZ.12510144': { ru: 'Жетысуская область' },
  'KZ.12510145': { ru: 'Улытауская область' },
  'MX.09': { ru: 'Мехико', zh: '墨西哥城', 'pt-BR': 'Cidade do México' },
  'TW.04': { ru: 'Тайвань', zh: '台湾' },
  'US.DC': { zh: '哥伦比亚特区' },
  'UZ.14': { ru: 'Ташкентская область' },
  'KZ Astana': { ru: 'Астана', zh: '阿斯塔纳', es: 'Astaná', 'pt-BR': 'Astana' },
  'SA Madinah': { en: 'Medina' },
  'SA Makkah': { en: 'Mecca' },
  'US San Jose': { zh: '圣何塞' },
};

// The Portuguese translations mix in the spellings of Portugal.
const BRAZILIAN_SPELLINGS = new Map(
  Object.entries({
    Amesterdã: 'Amsterdã',
    Banguecoque: 'Bangcoc',
    Carcóvia: 'Kharkiv',
    Copenhaga: 'Copenhague',
    Córdova: 'Córdoba',
    Estugarda: 'Stuttgart',
    Génova: 'Gênova',
    Helsínquia: 'Helsinque',
    Hiroxima: 'Hiroshima',
    Lípsia: 'Leipzig',
    Medelim: 'Medellín',
    Moscovo: 'Moscou',
    Otava: 'Ottawa',
    Roterdão: 'Roterdã',
    Teerão: 'Teerã',
    Vancôver: 'Vancouver',
  }),
);

export const correctNames = (code: string, names: Names): Names => ({
  ...names,
  'pt-BR': BRAZILIAN_SPELLINGS.get(names['pt-BR'] ?? '') ?? names['pt-BR'],
  ...CORRECTIONS[code],
});
