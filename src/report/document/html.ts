import escapeHtml from 'escape-html';

/** Markup that a template inserts without escaping. Never build one from user text. */
export type Html = { readonly markup: string };

/** Null and false insert nothing, so that `condition && html`...`` works. */
export type HtmlContent = Html | string | number | null | false | HtmlContent[];

export function serializeContent(content: HtmlContent): string {
  if (content === null || content === false) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  return typeof content === 'object'
    ? content.markup
    : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated string. Attribute values must be quoted. */
export function html(
  literals: TemplateStringsArray,
  ...contents: HtmlContent[]
): Html {
  const markup = literals.reduce(
    (prefix, literal, index) =>
      prefix + serializeContent(contents[index - 1] ?? null) + literal,
  );
  return { markup };
}

/** Keeps the line breaks, spaces and writing direction of `text`. */
export function renderUserText(text: string): Html {
  return html`<span class="user-text">${text}</span>`;
}
