/** "Castle · Bunnik". It omits empty facts. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
