/** Text on one line, with single spaces and no control characters. */
export function oneLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ')
    .trim();
}

/** The form in which texts are compared: no case, no accents, no stray spaces. */
export function fold(text: string): string {
  return oneLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Encodes only what is not ASCII, which in a megabyte of JSON is very little. */
export function utf8Length(text: string): number {
  const wide = text.match(/[\u0080-\uffff]+/g)?.join('') ?? '';
  return text.length - wide.length + new TextEncoder().encode(wide).length;
}
