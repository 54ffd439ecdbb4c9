/** Straightens curly quotes and primes, collapses white space and trims. */
export function normalizePunctuation(text: string): string {
  return text.replace(/[″“”]/g, '"').replace(/[′‘’]/g, "'").replace(/\s+/g, ' ').trim();
}
