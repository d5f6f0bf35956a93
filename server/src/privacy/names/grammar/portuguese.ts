import { foldedSet } from '../../text/fold';
import { anyOf, endingIn, startingWith } from '../../text/patterns';
import type { Grammar } from './types';

const IRREGULAR_VERBS = anyOf('foi ia vai disse diz veio vinha fez teve tinha pôs quis trouxe deu');

const MASS_NOUNS = foldedSet('cristal esperança glória graça jade jasmim luz mel sol');

const ADDRESSING = `(?:${anyOf('eu_e chamando_de chamava_de chamou_de se_chamava se_chama me_chamo nome_é nome_era tal_de')}|${anyOf(`
  lig diss diz fal pergunt cont escrev
`)}[a-z]{1,5} (?:pra|pro|para|com)|(?:abrac|beij)[a-z]{1,5})(?: [oa])?`;

const CIRCLES = anyOf(`
  trabalho trampo serviço escritório firma rh financeiro escola colégio faculdade facul curso turma igreja
  academia yoga ioga pilates prédio
`);

export const portuguese: Grammar = {
  titles: foldedSet('sr sra srta dr dra dona dom frei'),
  relations: foldedSet(`
    amigo amiga amigos amigas namorado namorada noivo noiva marido esposo esposa ex crush ficante
    irmão irmã irmãos irmãs irmãzinha irmãozinho filho filha filhos filhas primo prima primos primas
    sobrinho sobrinha tio tia avô vó vovó neta mãe pai sogro sogra cunhado cunhada nora genro
    padrinho madrinha dinda afilhado afilhada comadre compadre bebê chefe gerente colega vizinho
    vizinha professor professora prof doutor doutora psicólogo psicóloga terapeuta pastor padre
    senhor senhora seu mulher padrasto madrasta enteado enteada sócio sócia patrão patroa síndico juiz juíza delegado delegada
  `),
  qualifiers: foldedSet('dele dela caçula'),
  owners: foldedSet('meu minha nosso nossa'),
  isOddWhenBare: (word) => !MASS_NOUNS.has(word),
  naming: foldedSet('apelidado apelidada'),
  // Names take the definite article too ("a Flor"), so it is no sign of a thing.
  determiners: foldedSet(`
    um uma uns umas num numa meu minha sua esse essa aquele aquela outro outra muito muita tanta cada
  `),
  locatives: foldedSet('em no na pra pro para até de pelo sobre'),
  particles: foldedSet('de da do das dos van von'),
  connectives: foldedSet('e mas que q quando enquanto porque pq aí daí então depois dps onde'),
  encounters: foldedSet('com chegou veio apareceu entrou'),
  fillers: foldedSet('me te se lhe nos não já só também tb tbm sempre nunca ainda nem'),
  copulas: foldedSet('era estava está tava tá estavam ficava ficou continuava'),
  personVerbs: foldedSet(`
    disse dizia falou falava falando perguntou perguntava ligou ligava chamou chamava gritou gritava
    gritando contou contava sussurrou respondeu respondia escreveu mandou ria riu rindo sorria sorriu
    sorrindo chorava chorou chorando abraçou abraçava beijou beijava acenava dirigia dirigindo
    cozinhava pediu pedia segurava grávida
  `),
  thingVerbs: foldedSet('entrava brilhava caía enchia cobria crescia saía nascia batia'),
  verbShape: new RegExp(`(?:[aei]ndo|^${IRREGULAR_VERBS})$`),
  impersonalVerb: /[ae]m$/,
  companyBefore: endingIn(ADDRESSING),
  companyAfter: startingWith(`e eu [a-z]+mos|(?:la )?d[oa] (?:meu |minha )?${CIRCLES}`),
};
