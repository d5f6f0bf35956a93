import { describe, expect, it } from 'vitest';

import { filtered } from './cases';

describe('contacts, addresses and numbers', () => {
  it.each([
    ['write to Jo.Ann+x@example.co.uk. Then run', 'write to [email]. Then run'],
    ['write to jo at example dot com now', 'write to [email] now'],
    ['write to jo [at] example [.] org now', 'write to [email] now'],
    ['write to jo @ example . com now', 'write to [email] now'],
    ['write to jo77@gmail now', 'write to [email] now'],
    ['пиши иван@почта.рф скорее', 'пиши [email] скорее'],
    ['a ana punto gil arroba gmail punto com ya', 'a [email] ya'],
    ['发到li88艾特qq点com吧', '发到[email]吧'],
    ['open https://example.com/a?b=1, then run', 'open [link], then run'],
    ['open example dot com now', 'open [link] now'],
    ['打开example.cn/a7，里面是海', '打开[link]，里面是海'],
    ['follow @jo.ann. Then run', 'follow [username]. Then run'],
    ['my instagram is joann1990 there', 'my instagram is [username] there'],
    ['call +1 (415) 555-0142 now', 'call [phone] now'],
    ['call 8 800 100 000 00 now', 'call [phone] now'],
    ['call five five five oh one four two now', 'call [phone] now'],
    ['打幺三八五五五零一四二七没人接', '打[phone]没人接'],
    ['555-0142, 555 0199 and 5550142', '[phone], [phone 2] and [phone]'],
    ['card 4111-1111-1111-1111 melted', 'card [number] melted'],
    ['my card ending in 4421 melted', 'my card ending in [number] melted'],
    ['passport AB1234567 burned', 'passport [number] burned'],
    ['at 221B Baker Street, London NW1 6XE it snowed', 'at [address] it snowed'],
    ['жили на ул. Ленина, д. 5, кв. 7 у моря', 'жили на [address] у моря'],
    ['дом на Большой Ордынке 7 горел', 'дом на [address] горел'],
    ['en calle Olmo 7, bajo, llovía', 'en [address], llovía'],
    ['en calle Olmo 7 bajo la lluvia', 'en [address] bajo la lluvia'],
    ['en la Carrera 15 # 93-47 llovía', 'en la [address] llovía'],
    ['na rua das flores, 12, apto 3 chovia', 'na [address] chovia'],
    ['回到南京东路300号门口', '回到[address]门口'],
  ])('hides the detail in "%s"', (text, expected) => {
    expect(filtered(text)).toBe(expected);
  });

  it.each([
    'I woke up.it was dark.so dark',
    'I stared at the dot in the sky @ 3am',
    'чёрная собака лаяла, точка на небе росла',
    'llegué a un punto es verdad',
    'cheguei num ponto com muita gente',
    '100 000 stairs, 1 000 000 birds and $2,500,000',
    'on 14.03.2019 at 11:11, or in 1998-2004, in room 404',
    'I counted 1 2 3 4 5 6 7 8, then one two three four five six seven',
    'a 2 hour drive, then 3 dogs on the road',
    "of course they don't drive",
    'шла по улице 2 часа',
    'crucé la calle vacía 3 veces',
    '我走在一条小路上，坐了2号线',
  ])('keeps all of "%s"', (text) => {
    expect(filtered(text)).toBe(text);
  });
});
