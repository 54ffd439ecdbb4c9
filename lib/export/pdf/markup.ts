/** HTML that is safe to insert as it is. A plain string is always escaped. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeContent(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'html' in content ? content.html : content.map(serializeContent).join('');
}

/** Template tag that escapes every interpolated string. Null, undefined and false render nothing. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    html: literals.map((literal, index) => literal + serializeContent(contents[index])).join(''),
  };
}
