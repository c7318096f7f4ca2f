export interface Credit {
  /** What the sources supply, such as 释义. */
  subject: string;
  sources: string[];
}

const DEFAULT_SUBJECT = '说明';

/**
 * Merges the attributions of all books, so that each source appears once per subject. A sentence
 * of the form `subject：source（licence）、source（licence）` is split; any other is kept whole, last.
 */
export function mergeAttributions(attributions: string[]): Credit[] {
  const sourcesBySubject = new Map<string, string[]>();
  const sentences = attributions.flatMap((text) => text.split('。')).map((text) => text.trim());
  for (const sentence of new Set(sentences.filter((text) => text !== ''))) {
    const [, subject = DEFAULT_SUBJECT, sourceList] = /^([^：]{1,6})：(.+)$/.exec(sentence) ?? [];
    const sources = sourceList?.replace(/）、/g, '）\n').split('\n') ?? [sentence];
    sourcesBySubject.set(subject, [...(sourcesBySubject.get(subject) ?? []), ...sources]);
  }
  const credits = [...sourcesBySubject].map(([subject, sources]) => ({
    subject,
    sources: [...new Set(sources)],
  }));
  return [
    ...credits.filter(({ subject }) => subject !== DEFAULT_SUBJECT),
    ...credits.filter(({ subject }) => subject === DEFAULT_SUBJECT),
  ];
}
