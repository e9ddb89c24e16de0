import type { Page } from '@playwright/test';

/** The Latin and Cyrillic words that were too wide for their box, and so run over two lines. */
export function brokenWords(page: Page) {
  return page.evaluate(() => {
    const broken = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      const text = texts.currentNode;
      for (const { 0: word, index } of text.textContent?.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}]{5,}/gu) ??
        []) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lines.size > 1) broken.add(word);
      }
    }
    return [...broken];
  });
}
