import { anyOf } from '../text/patterns';

export const LABEL = '[a-zа-я0-9][a-zа-я0-9-]{0,62}';

const DOT_WORD = anyOf('dot punto ponto точка тчк дот');
export const SPOKEN_DOT = `(?: ${DOT_WORD} | ?[[({] ?(?:${DOT_WORD}|\\.) ?[\\])}] ?| ?点 ?)`;

export const COMMON_ENDING = anyOf(`
  com net org edu gov info biz io app dev xyz co me tv uk us ca au nz ie eu de fr
  ru su ua by kz рф ру ком нет орг cn tw hk es mx ar cl pe ve uy br pt
`);

export const PROVIDER = anyOf(`
  gmail googlemail hotmail outlook yahoo icloud protonmail aol gmx yandex rambler uol foxmail qq
  яндекс яндексе гмейл гмайл джимейл мейл мэйл майл рамблер
`);

export const AT_WORD = anyOf('at arroba собака собачка эт 艾特');
export const JOINT_WORD = anyOf(`
  underscore underline dash hyphen guion_bajo guion traço hífen
  нижнее_подчёркивание подчёркивание дефис тире 下划线
`);

export const SERVICE = anyOf(`
  instagram insta ig tiktok twitter snapchat snap telegram discord skype reddit facebook wechat vx wx
  username handle login nick usuario perfil ник логин аккаунт инста инсте инсту инстаграме телеграм
  телеграме телега телеге телегу тг вк 微信 微信号 微博 抖音 抖音号 小红书 账号 用户名
`);

export const DOCUMENT = anyOf(`
  passport ssn social_security licence license card visa mastercard iban pin plate policy
  серия паспорт паспорта паспорте снилс инн полис полиса карта карты карту пин
  pasaporte dni nie nif curp rfc rut cédula tarjeta matrícula placa
  passaporte cpf cnpj rg cnh cartão
  身份证 护照 卡号 银行卡 信用卡 账号 账户 尾号 学号 工号 社保 车牌 qq
`);
/** Also everyday words, so they only tell what a long number is. */
export const ACCOUNT = anyOf('account id счёт счёта cuenta conta');
export const TELEPHONE = anyOf(`
  phone tel call called calling dial dialed dialing text телефон телефона тел звони звоню звонить
  teléfono celular móvil llama llamar telefone fone zap whatsapp liga ligar 电话 手机
`);

export const NUMBER_WORD = anyOf(`
  zero oh one two three four five six seven eight nine double
  cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince veinte treinta
  cuarenta cincuenta sesenta setenta ochenta noventa
  um dois quatro meia sete oito nove
  ноль один два три четыре пять шесть семь восемь девять десять двадцать тридцать сорок девяносто сто двести триста
`);
