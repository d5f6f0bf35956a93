/** One spelling for text that looks the same: composed accents, plain line ends, no outer space. */
export const tidyText = (text: string): string =>
  text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** Counts code points, so the app and the server agree whatever their engines. */
export const countCharacters = (text: string): number => Array.from(tidyText(text)).length;
