/** What each way of naming someone costs before its characters are counted. */
export const COSTS = {
  fullName: 5,
  shortFullName: 5.5,
  givenName: 7.5,
  titled: 6,
  prefixed: 7.5,
  doubled: 8,
  petName: 12.5,
  foreign: 6.5,
  /** A character that no list of given names holds. */
  unusual: 12.5,
  /** A surname that is first of all a word: 白 (white), 马 (horse). */
  nounSurname: 2.5,
  /** A surname that is first of all "towards" or "often". */
  grammarWord: 4,
  /** A last character that the first foretells: 钱多多, 强哥. */
  echo: 3,
  /** On top of its cost as a word, for 白雪 or 小马. */
  noun: 3.5,
};

/** How much cheaper a two-character name becomes for the other names of its text. */
export const HINTS = {
  /** It stands beside one: 高飞和王萌. */
  listed: 2,
  /** It was used elsewhere. */
  repeated: 5,
};
