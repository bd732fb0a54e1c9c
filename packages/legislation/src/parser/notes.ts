const AMENDMENT_HISTORY =
  /із змінами|в редакції|доповнено|виключено|замінено|включено|^Зміни до|^У (назві та )?тексті/i;
const LEGAL_EFFECT =
  /неконституційн|Офіційне тлумачення|зупинено|не застосову|продовжено|^Установити|набира(є|ють) чинності|вводиться в дію|^Щодо (дії|набрання|введення)/;
/** An amendment that holds only temporarily changes legal effect although it reads as history. */
const TEMPORARY_EFFECT = /ді(є|ють) (у|в|на) період|^У період дії|^Установити|^Дію /;

export function changesLegalEffect(note: string): boolean {
  return TEMPORARY_EFFECT.test(note) || (LEGAL_EFFECT.test(note) && !AMENDMENT_HISTORY.test(note));
}

export function isCourtRuling(note: string): boolean {
  return note.includes('Конституційного Суду');
}

/** An extension of martial law or mobilisation changes what a provision means without changing its words. */
export function isTermExtension(note: string): boolean {
  return /^Строк .* продовжено/.test(note);
}

/** Compares without hyphens, because notes often flatten `14-1` to `141`. */
export function namesArticle(note: string, article: string): boolean {
  const namedArticle = /статт[іяю] ([\d-]+)/i.exec(note)?.[1];
  return namedArticle?.replaceAll('-', '') === article.replaceAll('-', '');
}

export function concernsWholeArticle(note: string): boolean {
  return (
    /статт[іяю] \d/i.test(note) && !/частин|абзац|пункт|речен/i.test(note.split(/статт[іяю] \d/i)[0] ?? '')
  );
}

/** Shown for a passage that the source marks as affected by a ruling without naming the ruling. */
export const UNNAMED_COURT_RULING =
  'Щодо цього положення є рішення Конституційного Суду України: воно може не діяти повністю або частково. Перевірте примітку в офіційному тексті.';
