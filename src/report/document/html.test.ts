import { html } from './html';

describe('html', () => {
  it('escapes markup in a string', () => {
    expect(html`<p>${'<b>&</b>'}</p>`.markup).toBe(
      '<p>&lt;b&gt;&amp;&lt;/b&gt;</p>',
    );
  });

  it('escapes quotes in an attribute value', () => {
    expect(html`<img alt="${'" onload="x'}" />`.markup).toBe(
      '<img alt="&quot; onload=&quot;x" />',
    );
  });

  it('escapes the text of a nested template once', () => {
    const items = ['a&b', 'c'].map(text => html`<b>${text}</b>`);

    expect(html`<p>${items}</p>`.markup).toBe('<p><b>a&amp;b</b><b>c</b></p>');
  });

  it('inserts nothing for null and false', () => {
    expect(html`<p>${null}${false}</p>`.markup).toBe('<p></p>');
  });

  it('inserts 0', () => {
    expect(html`<p>${0}</p>`.markup).toBe('<p>0</p>');
  });
});
