// Letters whose accent is part of their shape, which decomposing leaves alone.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Text as it is compared: without case, accents, curly quotes or invisible marks. */
export const fold = (text: string): string =>
  text
    .replace(/[‘’‛ʼ′´`]/g, "'")
    .replace(/[“”„″]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[øłđıßæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** The same, without spacing either. */
export const matchKey = (text: string): string => fold(text).replace(/\s/g, '');
