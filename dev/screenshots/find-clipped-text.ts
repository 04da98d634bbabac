/**
 * Runs in the page, so it must not refer to anything outside its body. Lists text that is
 * truncated, and words that are broken across lines or off screen.
 */
export function findClippedText(): string[] {
  const findings = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const text = node.textContent ?? '';
    if (!element?.checkVisibility() || element.closest('svg')) {
      continue;
    }
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight * 1.4;
    if (isTruncated) {
      findings.add(`truncated text "${text}"`);
    }
    for (const { 0: word, index } of text.matchAll(/\p{L}+/gu)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) {
        findings.add(`broken word "${word}"`);
      }
      if (range.getBoundingClientRect().right > innerWidth && !element.closest('[role=tablist]')) {
        findings.add(`off-screen word "${word}"`);
      }
    }
  }
  return [...findings];
}
