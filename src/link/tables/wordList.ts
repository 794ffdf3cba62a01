/** Entries separated by white space, which keeps a table row on few lines. */
export type WordList = string;

export function splitWordList(wordList: WordList): string[] {
  return wordList.match(/\S+/g) ?? [];
}

/** @example prefixHosts('maps.', 'a.example b.example') // 'maps.a.example maps.b.example' */
export function prefixHosts(prefix: string, hosts: WordList): WordList {
  return hosts.replace(/\S+/g, `${prefix}$&`);
}
