// String helpers shared by the forms, the CSV code and the screens.

export function toUnicodeEscape(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

const integerFormat = new Intl.NumberFormat('en-GB');

const hundredthsFormat = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function spellCount(count: number): string {
  return ['no', 'one', 'two', 'three', 'four', 'five'][count] ?? formatInteger(count);
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th')}`;
}

/** Whole faults have no decimals: "5", "12.50". */
export function formatFaults(faults: number): string {
  return Number.isInteger(faults) ? formatInteger(faults) : hundredthsFormat.format(faults);
}
