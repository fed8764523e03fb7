/** Joins the non-empty parts of a caption: "Kitchen · Ana". */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
