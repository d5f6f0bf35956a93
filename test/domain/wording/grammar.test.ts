import { wordingFor } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

describe('titles', () => {
  it.each([
    ['en', 'moon', 'capricorn', 'Moon in Capricorn'],
    ['ru', 'moon', 'capricorn', 'Луна в Козероге'],
    ['ru', 'sun', 'leo', 'Солнце во Льве'],
    ['ru', 'ascendant', 'gemini', 'Асцендент в Близнецах'],
    ['zh', 'ascendant', 'cancer', '上升在巨蟹座'],
    ['es', 'midheaven', 'scorpio', 'Medio Cielo en Escorpio'],
    ['pt-BR', 'venus', 'gemini', 'Vênus em Gêmeos'],
  ])('%s: %s in %s', (locale, point, sign, title) => {
    expect(wordingFor(locale).placementTitle(point, sign)).toBe(title);
  });

  it.each([
    ['en', 'Moon in Cancer or Leo', 'Full Moon in Leo'],
    ['ru', 'Луна в Раке или во Льве', 'Полнолуние во Льве'],
    ['zh', '月亮在巨蟹座或狮子座', '满月在狮子座'],
    ['es', 'Luna en Cáncer o Leo', 'Luna llena en Leo'],
    ['pt-BR', 'Lua em Câncer ou Leão', 'Lua Cheia em Leão'],
  ])('%s: either sign, and a phase', (locale, either, phase) => {
    expect(wordingFor(locale).eitherSignTitle('moon', ['cancer', 'leo'])).toBe(either);
    expect(wordingFor(locale).moonPhaseTitle('fullMoon', 'leo')).toBe(phase);
  });

  it.each([
    ['en', ['1st house', '2nd house', '3rd house', '11th house', '12th house']],
    ['ru', ['1-й дом', '2-й дом', '3-й дом', '11-й дом', '12-й дом']],
    ['zh', ['第一宫', '第二宫', '第三宫', '第十一宫', '第十二宫']],
  ])('%s: houses', (locale, names) => {
    expect([1, 2, 3, 11, 12].map(wordingFor(locale).houseName)).toEqual(names);
  });

  it.each([
    ['en', 'conjunction', 'neptune', 'Mars conjunct Neptune', 'Conjunct Neptune'],
    ['en', 'opposition', 'sun', 'Mars opposite Sun', 'Opposite Sun'],
    ['ru', 'conjunction', 'mercury', 'Марс в соединении с Меркурием', 'Соединение с Меркурием'],
    ['ru', 'square', 'venus', 'Марс в квадрате к Венере', 'Квадрат с Венерой'],
    ['zh', 'trine', 'venus', '火星与金星成三分相', '与金星成三分相'],
    ['es', 'opposition', 'sun', 'Marte en oposición al Sol', 'Oposición al Sol'],
    ['es', 'trine', 'moon', 'Marte en trígono con la Luna', 'Trígono con la Luna'],
    ['pt-BR', 'opposition', 'moon', 'Marte em oposição à Lua', 'Oposição à Lua'],
    ['pt-BR', 'opposition', 'venus', 'Marte em oposição a Vênus', 'Oposição a Vênus'],
    ['pt-BR', 'sextile', 'sun', 'Marte em sextil com o Sol', 'Sextil com o Sol'],
  ])('%s: Mars %s %s', (locale, type, b, title, shortTitle) => {
    expect(wordingFor(locale).aspectTitle({ a: 'mars', b, type })).toBe(title);
    expect(wordingFor(locale).aspectToTitle(type, b)).toBe(shortTitle);
  });

  it.each([
    ['en', 'square', 'jupiter', 'Saturn square your Jupiter'],
    ['ru', 'square', 'jupiter', 'Сатурн в квадрате к вашему Юпитеру'],
    ['ru', 'square', 'venus', 'Сатурн в квадрате к вашей Венере'],
    ['ru', 'conjunction', 'sun', 'Сатурн в соединении с вашим Солнцем'],
    ['ru', 'conjunction', 'moon', 'Сатурн в соединении с вашей Луной'],
    ['zh', 'square', 'jupiter', '土星与你的木星成四分相'],
    ['es', 'square', 'moon', 'Saturno en cuadratura con tu Luna'],
    ['es', 'opposition', 'sun', 'Saturno en oposición a tu Sol'],
    ['pt-BR', 'trine', 'venus', 'Saturno em trígono com a sua Vênus'],
    ['pt-BR', 'opposition', 'sun', 'Saturno em oposição ao seu Sol'],
    ['pt-BR', 'opposition', 'moon', 'Saturno em oposição à sua Lua'],
  ])('%s: transiting Saturn %s %s', (locale, type, natal, title) => {
    expect(wordingFor(locale).transitTitle({ transiting: 'saturn', natal, type })).toBe(title);
  });

  it('puts a transit in plain words', () => {
    const transit = { transiting: 'saturn', natal: 'jupiter', type: 'square' } as const;
    expect(wordingFor('en').transitHeadline(transit)).toBe('Patience tests your hopes');
  });
});

describe('sentences', () => {
  it.each([
    ['en', 'sun', 'The Moon makes an opposition to the place the Sun held when you were born.'],
    ['en', 'moon', 'The Moon makes an opposition to the place it held when you were born.'],
    ['ru', 'sun', 'Луна образует оппозицию с точкой, где стояло Солнце при вашем рождении.'],
    ['ru', 'mars', 'Луна образует оппозицию с точкой, где стоял Марс при вашем рождении.'],
    ['ru', 'moon', 'Луна образует оппозицию с точкой, где она стояла при вашем рождении.'],
    ['zh', 'moon', '。运行中的月亮与你出生时它所在的位置形成对分相。'],
    ['es', 'sun', 'La Luna forma una oposición con el lugar que ocupaba el Sol cuando naciste.'],
    ['pt-BR', 'sun', 'A Lua forma uma oposição com o lugar que o Sol ocupava quando você nasceu.'],
    ['pt-BR', 'moon', 'A Lua forma uma oposição com o lugar que ocupava quando você nasceu.'],
  ])('%s: the transiting Moon opposite the natal %s', (locale, natal, sentence) => {
    const transit = { transiting: 'moon', natal, type: 'opposition' } as const;
    expect(wordingFor(locale).transitText(transit)).toContain(sentence);
  });

  it.each([
    ['en', 'moon', '. With the Moon here, small routines may be how you show care.'],
    ['en', 'mercury', '. With Mercury here, lists'],
    ['ru', 'sun', '. Здесь стоит ваше Солнце: хорошо'],
    ['ru', 'moon', '. Здесь стоит ваша Луна: забота'],
    ['ru', 'mars', '. Здесь стоит ваш Марс: вам'],
    ['zh', 'moon', '。月亮落在这里，你的关心'],
    ['es', 'moon', '. Con tu Luna aquí, tu cariño'],
    ['pt-BR', 'venus', '. Com sua Vênus aqui, bons colegas'],
    ['pt-BR', 'sun', '. Com seu Sol aqui, um dia'],
  ])('%s: %s in the 6th house', (locale, body, joint) => {
    expect(wordingFor(locale).bodyInHouseText(body, 6)).toContain(joint);
  });
});
