import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from this module. */
function inspectWords(): string[] {
  // A no-break space is part of a word, so a number and its unit count as one.
  const WORD_PATTERN = /[^ \u200b\n\-/–]+/g;
  const problems = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  function isInHorizontalScrollView(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement))
    );
  }

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
    if (isTruncated || element.closest('[aria-hidden="true"]')) {
      continue;
    }
    for (const { 0: word, index } of node.nodeValue!.matchAll(WORD_PATTERN)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) {
        problems.add(`"${word}" breaks across lines`);
      } else if (
        (left < 0 || right > innerWidth) &&
        !isInHorizontalScrollView(element)
      ) {
        problems.add(`"${word}" extends past the window`);
      }
    }
  }
  return [...problems];
}

/** Describes each word or number that breaks across lines or leaves the window. */
export function listTextLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(inspectWords);
}
