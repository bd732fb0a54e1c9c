export interface Violation {
  kind:
    | 'malformed_output'
    | 'wrong_language'
    | 'missing_citation'
    | 'unknown_reference'
    | 'altered_quote'
    | 'unsupported_figure'
    | 'confirmed_user_figure'
    | 'peacetime_rule_first';
  /** The offending text. It can repeat the user's words, so it must not be logged. */
  excerpt: string;
}

export function createViolations(kind: Violation['kind'], excerpts: readonly string[]): Violation[] {
  return [...new Set(excerpts)].map((excerpt) => ({ kind, excerpt }));
}
