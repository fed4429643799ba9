const BULLET = /^(?:[-*+–—](?=\s|$)|[•◦▪‣⁃·●○]|\d{1,3}[.)](?=\s|$))\s*/;
const CHECKBOX = /^(?:\[[ x]?\]|[☐☑☒✓✔✅⬜]\uFE0F?)\s*/i;

/** Returns the lines of a pasted list that hold text, without their bullets and checkboxes. */
export function splitTaskLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(BULLET, '').replace(CHECKBOX, ''))
    .filter(Boolean);
}
