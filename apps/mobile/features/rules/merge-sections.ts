import { randomUUID } from "expo-crypto";

import type { RuleSectionDraft as Section } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

interface Versions<Value> {
  /** What the editor started from. */
  base: Value;
  /** The editor's unpublished draft. */
  local: Value;
  /** What another manager has published since. */
  remote: Value;
}

function hasSameText(first: Section | undefined, second: Section | undefined): boolean {
  return first?.title.trim() === second?.title.trim() && first?.body.trim() === second?.body.trim();
}

/** An edit wins over a deletion, and two different edits are both kept. */
function mergeSection({
  base,
  local,
  remote,
}: Versions<Section | undefined>): (Section | undefined)[] {
  if (hasSameText(local, base)) return [remote];
  if (hasSameText(remote, base) || hasSameText(remote, local)) return [local];
  if (!local || !remote) return [local ?? remote];
  const title = i18n.t("rules.otherVersion", { title: remote.title });
  return [local, { ...remote, id: randomUUID(), title }];
}

function findSection(sections: Section[], id: string): Section | undefined {
  return sections.find((section) => section.id === id);
}

function isReordered(sections: Section[], base: Section[]): boolean {
  const keptSections = sections.filter(({ id }) => findSection(base, id));
  const baseSections = base.filter(({ id }) => findSection(sections, id));
  return keptSections.some(({ id }, index) => id !== baseSections[index]?.id);
}

/** Returns the ids of `primary` in order, with each other id after its predecessor in `secondary`. */
function mergeOrder(primary: Section[], secondary: Section[]): string[] {
  const ids = primary.map(({ id }) => id);
  let insertionIndex = 0;
  for (const { id } of secondary) {
    if (!ids.includes(id)) ids.splice(insertionIndex, 0, id);
    insertionIndex = ids.indexOf(id) + 1;
  }
  return ids;
}

/** A three-way merge that drops no text that either manager wrote. */
export function mergeSections({ base, local, remote }: Versions<Section[]>): Section[] {
  const ids = isReordered(local, base) ? mergeOrder(local, remote) : mergeOrder(remote, local);
  return ids
    .flatMap((id) =>
      mergeSection({
        base: findSection(base, id),
        local: findSection(local, id),
        remote: findSection(remote, id),
      }),
    )
    .filter((section) => section !== undefined);
}
