/** Word statistics of undamaged criteria. They decide where text breaks, and never add a word. */
export interface Lexicon {
  hasWord(word: string): boolean;
  /** Log-likelihood of `word` after `previousWords`: a trigram model with back-off. */
  scoreWord(previousWords: string[], word: string): number;
}

const BACK_OFF_FACTOR = 0.2;
const UNKNOWN_WORD_COUNT = 0.01;

/** Lower-case words and punctuation marks. */
export function splitTokens(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+(?:-[\p{L}\d]+)*|[.,;:()]/gu) ?? [];
}

export function createLexicon(texts: Iterable<string>): Lexicon {
  const counts = new Map<string, number>();
  const getCount = (words: string[]): number => counts.get(words.join(' ')) ?? 0;
  for (const text of new Set(texts)) {
    const tokens = splitTokens(text);
    for (let end = 1; end <= tokens.length; end++) {
      for (let start = Math.max(0, end - 3); start <= end; start++) {
        const key = tokens.slice(start, end).join(' ');
        counts.set(key, (counts.get(key) ?? 0) + 1);
      }
    }
  }

  function calculateLikelihood(context: string[], word: string): number {
    const count = getCount([...context, word]);
    if (count > 0) return count / getCount(context);
    if (context.length === 0) return UNKNOWN_WORD_COUNT / (getCount([]) + 1);
    return BACK_OFF_FACTOR * calculateLikelihood(context.slice(1), word);
  }

  return {
    hasWord: (word) => counts.has(word.toLowerCase()),
    scoreWord: (previousWords, word) =>
      Math.log(calculateLikelihood(previousWords.slice(-2), word)),
  };
}
