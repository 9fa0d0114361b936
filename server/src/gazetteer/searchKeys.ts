const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_TYPO_KEY_LENGTH = 4;
const MAX_TYPO_KEY_LENGTH = 30;

const ABBREVIATIONS = new Map([
  ['st', 'street'],
  ['rd', 'road'],
  ['ave', 'avenue'],
  ['ln', 'lane'],
  ['dr', 'drive'],
  ['cl', 'close'],
  ['cres', 'crescent'],
  ['ct', 'court'],
  ['gdns', 'gardens'],
  ['pk', 'park'],
  ['pl', 'place'],
  ['sq', 'square'],
  ['tce', 'terrace'],
]);

/** Lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’‘`]/gu, '')
    .replaceAll('&', ' and ')
    .split(/[^\p{Letter}\p{Number}]+/u)
    .filter(word => word !== '');
}

/** Keys have no separators, so that "Bellevue" matches "Belle Vue". */
export function toSearchKey(text: string): string {
  return splitWords(text).join('');
}

/** The keys under which `name` is indexed: with "St" and "Saint", and with and without "The". */
export function listNameKeys(name: string): string[] {
  const words = splitWords(name);
  const keys = ['st', 'saint'].flatMap(spelling => {
    const respelled = words.map(word => (word === 'st' || word === 'saint' ? spelling : word));
    return [respelled, respelled[0] === 'the' ? respelled.slice(1) : respelled];
  });
  return [...new Set(keys.map(keyWords => keyWords.join('')))].filter(key => key !== '');
}

/** The keys that typed `words` can stand for: as typed, and with a final abbreviation expanded. */
export function listQueryKeys(words: string[]): string[] {
  const expansion = words.length > 1 && ABBREVIATIONS.get(words.at(-1) ?? '');
  return expansion ? [words.join(''), words.slice(0, -1).join('') + expansion] : [words.join('')];
}

/**
 * Every string one deletion, transposition, substitution or insertion away from `key`. Looking them
 * up exactly needs only an ordinary index. A leading house number is never altered.
 */
export function listTypoKeys(key: string): string[] {
  const firstIndex = key.search(/\D/);
  if (firstIndex < 0 || key.length < MIN_TYPO_KEY_LENGTH || key.length > MAX_TYPO_KEY_LENGTH) {
    return [];
  }
  const variants = new Set<string>();
  for (let index = firstIndex; index <= key.length; index += 1) {
    const [head, tail] = [key.slice(0, index), key.slice(index)];
    variants.add(head + tail.slice(1));
    variants.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of LETTERS) {
      variants.add(head + letter + tail.slice(1));
      variants.add(head + letter + tail);
    }
  }
  variants.delete(key);
  return [...variants];
}
