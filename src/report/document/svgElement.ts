import { html, type Html, type HtmlContent } from './html';

type SvgTag = 'svg' | 'line' | 'path' | 'rect' | 'circle' | 'text';

/** Rounds numeric attributes to two decimals, which keeps a 366-day chart small. */
export function renderSvgElement(
  tag: SvgTag,
  attributes: Record<string, string | number>,
  children: HtmlContent = null,
): Html {
  const attributeList = Object.entries(attributes).map(([name, value]) => {
    const text =
      typeof value === 'number' ? Math.round(value * 100) / 100 : value;
    return [' ', html`${name}="${text}"`];
  });
  // prettier-ignore
  return html`<${tag}${attributeList}>${children}</${tag}>`;
}
