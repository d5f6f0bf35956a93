type Words = ReadonlySet<string>;

/** The words around a name that give it away, all folded. */
export type Grammar = {
  /** Dr, señora: written before a name and seldom alone. */
  titles: Words;
  /** sister, boss */
  relations: Words;
  /** Between a relation and the name: "hermana mayor Luz". */
  qualifiers: Words;
  /** my, её */
  owners: Words;
  /** named, зовут */
  naming: Words;
  /** What makes a thing of the next word: "a rose", "my hope". */
  determiners: Words;
  /** What makes a place or a month of the next word: "in Sydney", "in May". */
  locatives: Words;
  /** Links the parts of one name: "María del Carmen". */
  particles: Words;
  /** Opens a clause: "and", "cuando". */
  connectives: Words;
  /** Whoever is met comes next: "with", "llegó". */
  encounters: Words;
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
  /** «Поля горели»: one person takes no plural or neuter verb. */
  impersonalVerb?: RegExp;
  /** Whether the thing would need an article ("a rose was …"), or in Russian another case. */
  isOddWhenBare: (word: string) => boolean;
  /** "me and …", "I texted …" */
  companyBefore: RegExp;
  /** "… and I", "… from work" */
  companyAfter: RegExp;
};
