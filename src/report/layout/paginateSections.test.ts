import { html } from '../document/html';
import { paginateSections } from './paginateSections';

function buildBlock(text, heightPx = 10) {
  return { heightPx, content: html`${text}` };
}

function buildTable(rowCount) {
  return {
    headerHeightPx: 10,
    rows: Array.from({ length: rowCount }, (_, index) =>
      buildBlock(` ${index + 1}`),
    ),
    renderRows: rows => html`header${rows}`,
  };
}

function listPageContents(sections) {
  const pages = paginateSections(sections, {
    pageHeightPx: 100,
    createHeading: (title, isContinuation) =>
      buildBlock(isContinuation ? `${title} continued` : title),
  });
  return pages.map(page => page.map(content => content.markup));
}

describe('paginateSections', () => {
  it('repeats the title, header and footnote of a split table', () => {
    const section = {
      title: 'Urine',
      contents: [buildTable(11)],
      footnote: buildBlock('legend'),
    };

    expect(listPageContents([section])).toEqual([
      ['Urine', 'header 1 2 3 4 5 6 7', 'legend'],
      ['Urine continued', 'header 8 9 10 11', 'legend'],
    ]);
  });

  it('carries four rows over when only one does not fit', () => {
    expect(listPageContents([{ contents: [buildTable(10)] }])).toEqual([
      ['header 1 2 3 4 5 6'],
      ['header 7 8 9 10'],
    ]);
  });

  it('moves a table and its title to the next page when only two rows fit', () => {
    const sections = [
      { contents: [buildBlock('text', 60)] },
      { title: 'Urine', contents: [buildTable(5)] },
    ];

    expect(listPageContents(sections)).toEqual([
      ['text'],
      ['Urine', 'header 1 2 3 4 5'],
    ]);
  });

  it('gives a block that is taller than a page its own page', () => {
    const section = {
      contents: [
        buildBlock('first'),
        buildBlock('tall', 150),
        buildBlock('last'),
      ],
    };

    expect(listPageContents([section])).toEqual([
      ['first'],
      ['tall'],
      ['last'],
    ]);
  });

  it('omits the title of a section without content', () => {
    const sections = [
      { contents: [buildBlock('text')] },
      { title: 'Notes', contents: [null] },
    ];

    expect(listPageContents(sections)).toEqual([['text']]);
  });

  it('starts page two after the section that ends the first page', () => {
    const sections = [
      { contents: [buildBlock('summary')], endsFirstPage: true },
      { contents: [buildBlock('detail')] },
    ];

    expect(listPageContents(sections)).toEqual([['summary'], ['detail']]);
  });

  it('does not end with a blank page', () => {
    expect(
      listPageContents([
        { contents: [buildBlock('summary')], endsFirstPage: true },
      ]),
    ).toEqual([['summary']]);
  });

  it('passes the unused height to a block that can grow', () => {
    const chart = {
      heightPx: 30,
      content: maxHeightPx => html`chart ${maxHeightPx}`,
    };

    expect(
      listPageContents([{ contents: [buildBlock('text'), chart] }]),
    ).toEqual([['text', 'chart 90']]);
  });

  it('fits a block on the first page at its compact height', () => {
    const chart = { ...buildBlock('chart', 60), compactHeightPx: 40 };

    expect(
      listPageContents([{ contents: [buildBlock('text', 60), chart] }]),
    ).toEqual([['text', 'chart']]);
  });

  it('gives that block its full height on a later page', () => {
    const chart = { ...buildBlock('chart', 60), compactHeightPx: 40 };
    const contents = [buildBlock('text', 100), chart, buildBlock('notes', 60)];

    expect(listPageContents([{ contents }])).toEqual([
      ['text'],
      ['chart'],
      ['notes'],
    ]);
  });
});
