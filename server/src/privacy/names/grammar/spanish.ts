import { foldedSet } from '../../text/fold';
import { anyOf, endingIn, startingWith } from '../../text/patterns';
import type { Grammar } from './types';

const IRREGULAR_VERBS = anyOf('fue iba va dijo vino hizo tuvo puso quiso trajo dio vio ha había');

const MASS_NOUNS = foldedSet(
  'abril alba amparo caridad consuelo domingo dulce esperanza gloria jazmín julio luna luz mar paz rocío sol soledad',
);

const ADDRESSING = `(?:${anyOf('yo_y vi_a veo_a veía_a me_llamaba me_llamaban se_llamaba se_llama me_llamo de_nombre un_tal una_tal')}|${anyOf(`
  llam abraz bes escrib dij dec pregunt salud visit cont
`)}[a-z]{1,5} a|habl[a-z]{1,6} con)`;

const CIRCLES = anyOf(`
  trabajo curro laburo oficina colegio cole escuela instituto uni universidad facultad prepa clase gym gimnasio coro
`);

export const spanish: Grammar = {
  titles: foldedSet('sr sra srta dr dra don doña lic ing sor fray'),
  relations: foldedSet(`
    amigo amiga amigos amigas novio novia pareja esposo esposa marido ex exnovio exnovia crush pololo
    polola hermano hermana hermanos hermanas hermanito hermanita hijo hija hijos hijas primo prima
    primos primas sobrino sobrina tío tía abuelo abuela abuelito abuelita abue yaya nieto nieta madre
    padre mamá papá suegro suegra cuñado cuñada nuera yerno padrino madrina compadre comadre bebé jefe
    jefa compañero compañera compa colega vecino vecina roomie maestro maestra profesor profesora
    profe entrenador doctor doctora psicólogo psicóloga terapeuta señor señora señorita mujer padrastro madrastra
    hermanastro hermanastra ahijado ahijada prometido prometida socio socia casero casera juez jueza agente licenciado licenciada
  `),
  qualifiers: foldedSet('mayor menor pequeño pequeña chico chica'),
  owners: foldedSet('mi su nuestro nuestra'),
  isOddWhenBare: (word) => !MASS_NOUNS.has(word),
  naming: foldedSet('apodado apodada'),
  determiners: foldedSet(`
    el la los las un una unos unas del al mi mis tu su sus ese esa este esta aquel aquella otro otra
    mucho mucha tanto tanta cada
  `),
  locatives: foldedSet('en a de por hacia hasta desde sobre'),
  particles: foldedSet('de del la las los el van von'),
  connectives: foldedSet('y e pero que q cuando mientras porque pq luego entonces después donde'),
  encounters: foldedSet('con llegó llegaba llega vino venía apareció aparecía aparece entró'),
  fillers: foldedSet('me te se le les lo la nos no ya solo también siempre nunca todavía aún'),
  copulas: foldedSet('era es estaba está estaban seguía andaba'),
  personVerbs: foldedSet(`
    dijo decía dice preguntó preguntaba llamó llamaba hablaba habló hablando gritaba gritando contaba
    susurraba respondió respondía escribió escribía reía riendo sonreía sonrió sonriendo lloraba
    llorando abrazaba besaba saludaba manejaba conducía cocinaba pedía pidió regalaba embarazada
  `),
  thingVerbs: foldedSet('entraba brillaba caía caían llenaba inundaba cubría crecía salía'),
  verbShape: new RegExp(`(?:[ae]ndo|^${IRREGULAR_VERBS})$`),
  impersonalVerb: /[aeo]n$/,
  companyBefore: endingIn(ADDRESSING),
  companyAfter: startingWith(`y yo [a-z]+mos|(?:el|la) del?|(?:del|de la|de mi) ${CIRCLES}`),
};
