import { foldedSet } from '../../text/fold';
import { anyOf, endingIn, startingWith } from '../../text/patterns';
import type { Grammar } from './types';

const MASS_NOUNS = foldedSet(`
  amber april ash august autumn basil cash chance charity clay coral crystal dawn destiny faith grace
  harmony hope ivy jasmine joy june may mercy miles patience serenity summer brandy ebony ginger heather holly
  jade juniper rosemary sage scarlet sherry dusty misty rocky rusty
`);

const IRREGULAR_VERBS = anyOf(`
  had has did does would could wouldn't wouldnt couldn't couldnt didn't didnt doesn't won't can't
  came went got took gave made kept held stood sat ran drove threw brought left led put saw knew
  thought found lost wore ate drank swam flew fell hid began became broke bought caught cut drew dug
  felt grew hit let lit met rode sang sent shook slept spoke stole taught told woke wrote built sank
  comes goes gets takes gives keeps holds stands sits runs walks turns looks shows starts wants
`);

const NOUNS_IN_ING = anyOf(
  'something nothing anything everything morning evening ceiling spring string earring',
);

const ADDRESSING = anyOf(`
  called_me calling_me calls_me me_and me_n me_& name_is name_was talk_to talked_to talking_to said_to married_to marrying dating call calling
  text texted texting tell told telling ask asked asking hug hugged hugging kiss kissed kissing met
`);

const CIRCLES = anyOf(`
  work job office school high_school middle_school college uni university church class accounting payroll
  sales marketing hr gym yoga choir camp band team book_club next_door upstairs downstairs
`);

export const english: Grammar = {
  titles: foldedSet('mr mrs ms mx dr prof rev sgt capt fr'),
  relations: foldedSet(`
    friend friends bestie bff buddy pal mate boyfriend girlfriend bf gf partner husband hubby wife
    fiance fiancee ex crush sister sisters sis brother brothers bro twin son daughter cousin cousins
    niece nephew aunt auntie aunty uncle grandma grandpa granny nana grandmother grandfather grandson
    granddaughter mother father mom mum dad stepdad stepmom stepsister stepbrother godmother law baby
    kid kids boss manager supervisor coworker worker colleague classmate roommate flatmate housemate
    teammate neighbor neighbour landlord landlady teacher professor coach therapist doctor nurse
    dentist pastor officer miss sir student client stepmother stepfather stepson stepdaughter godfather goddaughter godson
    girl boy guy roommates coworkers neighbors
    principal tutor mentor babysitter barber captain detective rabbi judge sergeant agent reverend chef
  `),
  qualifiers: foldedSet('called'),
  owners: foldedSet('my our his her their'),
  naming: foldedSet('named nicknamed'),
  determiners: foldedSet(`
    a an the my your his its our their one some any no every each another other this these those of single
    red white black pink yellow blue
  `),
  locatives: foldedSet(
    'in to from at near over through around across of into last next early late',
  ),
  particles: foldedSet('de del la le van von der den di da al el bin ibn'),
  connectives: foldedSet(
    'and n but so then when while because cuz bc until if where why think dreamt dreamed suddenly',
  ),
  encounters: foldedSet('with w saw see found'),
  fillers: foldedSet(`
    just then also still suddenly finally slowly quietly always never even already really only
    literally somehow actually both not
  `),
  copulas: foldedSet("was is were are wasn't wasnt isn't kept keeps started"),
  personVerbs: foldedSet(`
    said says saying told tells telling asked asks asking called calls calling texted texts messaged
    phoned emailed whispered whispering yelled yelling shouted shouting screamed screaming replied
    answered laughed laughs laughing smiled smiles smiling cried crying waved waving hugged kissed
    handed gave drove driving wore wearing talked talking wrote promised apologized married cooked
    cooking holding wanted showed invited pregnant
  `),
  thingVerbs: foldedSet(`
    felt seemed fell falling filled filling faded fading grew growing bloomed broke breaking came
    coming covered covering spread shone glowed glowing flooded washed returned ended ending passed
    crept climbed smelled melted became turned stretched rained gone died
  `),
  verbShape: new RegExp(`(?:..ed|...ing(?<!${NOUNS_IN_ING})|^${IRREGULAR_VERBS})$`),
  isOddWhenBare: (word) => !MASS_NOUNS.has(word),
  companyBefore: endingIn(ADDRESSING),
  companyAfter: startingWith(
    `(?:and|n|&) (?:i (?:were|are|both)|me)|who|from (?:the |my )?(?:old )?${CIRCLES}`,
  ),
};
