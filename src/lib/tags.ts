import { normalizeText } from './searchText';
import { countCodePoints } from './text';

export const TAG_SEPARATOR_PATTERN = /[,;\n，、]/;

export interface TagLimits {
  maxItems: number;
  maxItemLength: number;
}

export function hasTag(tags: string[], tag: string): boolean {
  return tags.map(normalizeText).includes(normalizeText(tag));
}

/** Appends each tag of the separated list `text` that `tags` does not already have. */
export function mergeTags(tags: string[], text: string): string[] {
  const mergedTags = [...tags];
  for (const part of text.split(TAG_SEPARATOR_PATTERN)) {
    const tag = part.normalize().replace(/\s+/g, ' ').trim();
    if (tag !== '' && !hasTag(mergedTags, tag)) mergedTags.push(tag);
  }
  return mergedTags;
}

/** Returns the message for tags outside `limits`, which come from `FIELD_LIMITS`. */
export function validateTags(
  tags: string[],
  { maxItems, maxItemLength }: TagLimits,
): string | undefined {
  if (tags.some((tag) => countCodePoints(tag) > maxItemLength))
    return `Use at most ${maxItemLength} characters in a tag.`;
  return tags.length > maxItems ? `Use at most ${maxItems} tags.` : undefined;
}
