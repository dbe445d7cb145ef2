/** Nouns that end in "s" but have no shorter form that names the item. */
const INVARIANT_NOUN =
  /(?:ss|lens|phones|buds|pods|goggles|scissors|glasses|binoculars|sticks|legs|doors|nas|sxs|trs|trrs)$/i;

export function pluralizeWord(noun: string): string {
  if (/[^aeiou]y$/.test(noun)) return `${noun.slice(0, -1)}ies`;
  return /(?:s|x|sh|ch)$/.test(noun) ? `${noun}es` : `${noun}s`;
}

export function singularizeWord(noun: string): string {
  if (INVARIANT_NOUN.test(noun) && !/(?:tri|mono|gorilla)pods$/i.test(noun)) return noun;
  if (/[^k]ies$/i.test(noun)) return `${noun.slice(0, -3)}y`;
  if (/(?:lens|ss|x|sh|ch)es$/i.test(noun)) return noun.slice(0, -2);
  return noun.replace(/'?s$/i, '');
}
