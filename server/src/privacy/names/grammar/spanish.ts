import { foldedSet } from '../../text/fold';
import { anyOf } from '../../text/patterns';
import type { Grammar } from './types';

const IRREGULAR_VERBS = anyOf('fue iba va dijo vino hizo tuvo puso quiso trajo dio vio ha había');

export const spanish: Grammar = {
  titles: foldedSet('sr sra srta dr dra don doña lic ing sor fray'),
  relations: foldedSet(`
    amigo amiga amigos amigas novio novia pareja esposo esposa marido ex exnovio exnovia crush pololo
    polola hermano hermana hermanos hermanas hermanito hermanita hijo hija hijos hijas primo prima
    primos primas sobrino sobrina tío tía abuelo abuela abuelito abuelita abue yaya nieto nieta madre
    padre mamá papá suegro suegra cuñado cuñada nuera yerno padrino madrina compadre comadre bebé jefe
    jefa compañero compañera compa colega vecino vecina roomie maestro maestra profesor profesora
    profe entrenador doctor doctora psicólogo psicóloga terapeuta señor señora señorita
  `),
  naming: foldedSet('apodado apodada'),
  determiners: foldedSet(`
    el la los las un una unos unas del al mi mis tu su sus ese esa este esta aquel aquella otro otra
    mucho mucha tanto tanta cada
  `),
  locatives: foldedSet('en a de por hacia hasta desde sobre'),
  particles: foldedSet('de del la las los el van von'),
  fillers: foldedSet('me te se le les lo la nos no ya solo también siempre nunca todavía aún'),
  copulas: foldedSet('era es estaba está estaban seguía andaba'),
  personVerbs: foldedSet(`
    dijo decía dice preguntó preguntaba llamó llamaba hablaba habló hablando gritaba gritando contaba
    susurraba respondió respondía escribió escribía reía riendo sonreía sonrió sonriendo lloraba
    llorando abrazaba besaba saludaba manejaba conducía cocinaba pedía pidió regalaba embarazada
  `),
  thingVerbs: foldedSet('entraba brillaba caía caían llenaba inundaba cubría crecía salía'),
  verbShape: new RegExp(`(?:[ae]ndo|^${IRREGULAR_VERBS})$`),
  standsBare: () => false,
  companyBefore: /\b(?:yo y|se llamaba|se llama|me llamo|de nombre|un tal|una tal) $/,
  companyAfter:
    /^(?: y yo [a-z]+mos\b|,? (?:(?:el|la) )?(?:del (?:trabajo|colegio|cole|gym)|de la (?:oficina|escuela|uni|universidad|prepa))\b|, (?:mi|nuestr[oa]) )/,
};
