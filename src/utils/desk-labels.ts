// Nine digits at most, so that the number is always a safe integer.
const LAST_NUMBER_PATTERN = /\d{1,9}(?=\D*$)/;

interface LabelledDesk {
  label: string;
}

/** Adds one to the last number in `label` and keeps its padding: A-09 becomes A-10. */
export function incrementLabel(label: string): string {
  if (!LAST_NUMBER_PATTERN.test(label)) {
    return `${label} 2`;
  }
  return label.replace(LAST_NUMBER_PATTERN, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

export function isLabelUsed(label: string, desks: LabelledDesk[]): boolean {
  return desks.some(desk => desk.label.toLowerCase() === label.toLowerCase());
}

/** Counts up from `startLabel` to the first label that none of `desks` has. */
export function findUnusedLabel(startLabel: string, desks: LabelledDesk[]): string {
  const usedLabels = new Set(desks.map(desk => desk.label.toLowerCase()));
  let label = startLabel;
  while (usedLabels.has(label.toLowerCase())) {
    label = incrementLabel(label);
  }
  return label;
}
