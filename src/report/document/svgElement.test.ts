import { renderSvgElement } from './svgElement';

it('rounds a numeric attribute to two decimals', () => {
  expect(renderSvgElement('circle', { r: 1 / 3 }).markup).toBe(
    '<circle r="0.33"></circle>',
  );
});

it('escapes a text attribute', () => {
  expect(renderSvgElement('path', { d: '"><' }).markup).toBe(
    '<path d="&quot;&gt;&lt;"></path>',
  );
});

it('escapes text content', () => {
  expect(renderSvgElement('text', {}, '<b>').markup).toBe(
    '<text>&lt;b&gt;</text>',
  );
});
