import type { Evidence, Report } from '#src/utils/rules/moderation/moderationViews';

/** What the subject looked like to one or more reporters. */
export interface Copy {
  evidence: Evidence | null;
  reports: Report[];
}

/** Each different piece of evidence once, in the order in which it was first reported. */
export function copiesIn(reports: Report[]): Copy[] {
  const copies = new Map<string, Copy>();
  for (const report of reports) {
    // The server writes fields in its schema's order, so equal evidence is equal text.
    const key = JSON.stringify(report.evidence);
    const copy = copies.get(key) ?? { evidence: report.evidence, reports: [] };
    copy.reports.push(report);
    copies.set(key, copy);
  }
  return [...copies.values()];
}
