import { describe, expect, it } from 'vitest';

import { filtered } from './cases';

describe('names', () => {
  it.each([
    ['Rose called me', '[person] called me'],
    ['Rose gave me a rose', '[person] gave me a rose'],
    ['rose called me from the roof', '[person] called me from the roof'],
    ['my friend hope was crying', 'my friend [person] was crying'],
    ['i saw megan in a boat', 'i saw [person] in a boat'],
    ['I SAW MEGAN IN A BOAT', 'I SAW [person] IN A BOAT'],
    ['I Saw Megan In A Small Red Boat', 'I Saw [person] In A Small Red Boat'],
    ['Zyxtrabel opened the gate', '[person] opened the gate'],
    ['then Dr. A. B. Quill came in', 'then Dr. [person] came in'],
    ["it was Siobhan's cat", "it was [person]'s cat"],
    ['Вера позвонила, а вера пропала', '[person] позвонила, а вера пропала'],
    ['гуляла с серёжей по крыше', 'гуляла с [person] по крыше'],
    ['mi primo Jesús volaba', 'mi primo [person] volaba'],
    ['o pedrinho caiu no rio', 'o [person] caiu no rio'],
    ['so frank dug a hole', 'so [person] dug a hole'],
    ['i swam with earl in a lake', 'i swam with [person] in a lake'],
    ["it was inside dean's car", "it was inside [person]'s car"],
    ['chip and megan, both soaked', '[person] and [person 2], both soaked'],
    ['then zev opened the gate', 'then [person] opened the gate'],
    ['my friend stone was crying', 'my friend [person] was crying'],
    ['John R. Smith waved', '[person] waved'],
    ['Hope and I ran', '[person] and I ran'],
    ['I was with Larry R. We ran', 'I was with [person]. We ran'],
    ['entonces llegó paloma con un saco', 'entonces llegó [person] con un saco'],
    ['o Caio Prado de Toledo voava', 'o [person] voava'],
    ['потом слава открыл дверь', 'потом [person] открыл дверь'],
    ['я шла с женей', 'я шла с [person]'],
    ['我和林晓峰在海边', '我和[person]在海边'],
    ['李娜站在桥上看着我', '[person]站在桥上看着我'],
    ['马总递给我一杯水', '[person]递给我一杯水'],
    ['夢見張家豪在哭', '夢見[person]在哭'],
  ])('hides the person in "%s"', (text, expected) => {
    expect(filtered(text)).toBe(expected);
  });

  it.each([
    'a rose on the stairs',
    'my sister rose from the bed and my dad will follow',
    'Will it end? Dawn broke over the Moon on Monday in May',
    'the Virgin Mary met Santa Claus in New York and London',
    "on New Year's Eve my Sun was in Leo",
    'Света не было. Иду что-нибудь искать',
    'a bed with rose petals, tea with ginger and sage',
    'this guy gave me a map and i hope nothing broke',
    "at 12 o'clock on Wednesdays a Studebaker stood by the old house on another street",
    'evrything was blue',
    'desperté con dolores en la espalda y ángeles cantaban',
    '王子和我跳舞',
    'Sooo dark. Idk why. Mom was there',
    'Розы вяли, любой лев боялся света',
    'una paloma bajo la Luna y el Sol en Francia',
    'uma flor clara, o Sol e Nossa Senhora em São Paulo',
    '一匹小马和姐姐在黄河边看白云',
  ])('keeps all of "%s"', (text) => {
    expect(filtered(text)).toBe(text);
  });
});

describe('who is who', () => {
  it.each([
    ['Anna met Tom, and then anna left', '[person] met [person 2], and then [person] left'],
    [
      'Anna waved. I knew Anna Berg and Mrs Berg',
      '[person] waved. I knew [person] and Mrs [person]',
    ],
    ['Anna Berg met Anna Lind. Anna ran', '[person] met [person 2]. [person 2] ran'],
    ['vi a José y luego jose se fue', 'vi a [person] y luego [person] se fue'],
    [
      'Катя шла с Олей, я звал Катю и Катюшу',
      '[person] шла с [person 2], я звал [person] и [person]',
    ],
    ['Павел ушёл, я ждал Павла', '[person] ушёл, я ждал [person]'],
    ['Сергей Волошин спал, я шёл с Сергеем', '[person] спал, я шёл с [person]'],
    [
      'Артём и Мария, потом с Артёмом и Марией',
      '[person] и [person 2], потом с [person] и [person 2]',
    ],
    ['Александр и Александра плыли', '[person] и [person 2] плыли'],
    ['Марина и Мария плыли', '[person] и [person 2] плыли'],
    ['王建国和李娜来了，建国笑了', '[person]和[person 2]来了，[person]笑了'],
  ])('numbers the people in "%s"', (text, expected) => {
    expect(filtered(text)).toBe(expected);
  });
});
