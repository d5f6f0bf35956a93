type Words = ReadonlySet<string>;

/** The words around a name that give it away, all folded. */
export type Grammar = {
  /** Dr, señora: written before a name and seldom alone. */
  titles: Words;
  /** sister, boss */
  relations: Words;
  /** named, зовут */
  naming: Words;
  /** What makes a thing of the next word: "a rose", "my hope". */
  determiners: Words;
  /** What makes a place or a month of the next word: "in Sydney", "in May". */
  locatives: Words;
  /** Links the parts of one name: "María del Carmen". */
  particles: Words;
  /** Skipped on the way from a subject to its verb. */
  fillers: Words;
  /** Forms of "to be", after which the next word tells more. */
  copulas: Words;
  /** What only a person does. */
  personVerbs: Words;
  /** What hope, dawn or a lion does as readily as a person. */
  thingVerbs: Words;
  /** Verb forms that the lexicon does not mark. */
  verbShape: RegExp;
  /** Whether a word can open a sentence with no article and still mean the thing. */
  standsBare: (word: string) => boolean;
  /** "me and …" */
  companyBefore: RegExp;
  /** "… and I", "… from work" */
  companyAfter: RegExp;
};
