import { DatabaseSync } from 'node:sqlite';
import type { ParsedAct } from '@legal-rights/legislation/provisions';
import type { Search } from './rankRows.ts';

const STOP_WORDS = new Set(
  'або але без був буде було бути вже від для його коли мав має мене мені може можна можуть над під після при про так також тому треба хто цей через щоб щодо яка який які якщо'.split(
    ' ',
  ),
);
const TITLE_WEIGHT = 3;

/** The baseline: SQLite FTS5 BM25 over whole provisions, with query words cut to prefixes and joined by OR. */
export function createBaselineSearch(acts: ParsedAct[]): Search {
  const database = new DatabaseSync(':memory:');
  database.exec(
    "CREATE VIRTUAL TABLE provisions USING fts5(id UNINDEXED, title, body, tokenize='unicode61 remove_diacritics 0')",
  );
  const insert = database.prepare('INSERT INTO provisions VALUES (?, ?, ?)');
  for (const { id, title, paragraphs, status } of acts.flatMap((act) => act.provisions)) {
    if (status === 'in_force') insert.run(id, title, paragraphs.map(({ text }) => text).join(' '));
  }
  const select = database.prepare(
    `SELECT id FROM provisions WHERE provisions MATCH ? ORDER BY bm25(provisions, 0, ${TITLE_WEIGHT}, 1) LIMIT 10`,
  );
  return ({ question }) => {
    const words =
      question
        .toLowerCase()
        .match(/[\p{L}\d]{3,}/gu)
        ?.filter((word) => !STOP_WORDS.has(word)) ?? [];
    const terms = new Set(words.map((word) => `"${word.slice(0, word.length > 6 ? 5 : 4)}"*`));
    return terms.size > 0 ? select.all([...terms].join(' OR ')).map(({ id }) => String(id)) : [];
  };
}
