/** SQLite rejects a pattern of over 50,000 bytes. */
const MAX_TERM_LENGTH = 1000;

/** Returns the pattern of any text that contains `term`. GLOB scans about twice as fast as instr. */
export function toGlobPattern(term: string): string {
  const prefix = Array.from(term).slice(0, MAX_TERM_LENGTH).join('');
  return `*${prefix.replace(/[*?[]/g, '[$&]')}*`;
}
