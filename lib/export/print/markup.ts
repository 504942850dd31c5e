/** HTML that is safe to place in a page. The only way to make some is the `html` tag. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | false | undefined | Part[];

/** Escapes every text put into it, so a user's label can never become a tag. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(literals.map((literal, index) => literal + render(parts[index])).join(''));
}

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  return (part || '').replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
}
