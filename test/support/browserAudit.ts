import axe from 'axe-core';
import type { Page } from 'playwright-core';

export const seriousViolations = async (page: Page) => {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

/** Texts that are cut short, stick out sideways, or have a word broken across lines. */
export const textsThatDoNotFit = (page: Page) =>
  page.evaluate(() => {
    const faults: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      const box = node.parentElement;
      if (!box.checkVisibility() || box.closest('[aria-hidden=true], textarea')) continue;
      if (box.scrollWidth > box.clientWidth + 1) faults.push(`cut: ${node.textContent}`);
      // An address or a link may break anywhere.
      if (/@|https:/.test(node.textContent)) continue;
      for (const word of node.textContent.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\d]+/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (lines.length > 1) faults.push(`broken: ${word[0]}`);
        if (lines.some(({ left, right }) => left < 0 || right > innerWidth))
          faults.push(`outside: ${word[0]}`);
      }
    }
    return faults;
  });

/** Scales all text as a phone's large-text setting does, which the web build never hears of. */
export const enlargeText = (page: Page, scale: number) =>
  page.addStyleTag({
    content: Array.from({ length: 60 }, (_, size) =>
      ['font-size', 'line-height'].map(
        (property) =>
          `[style*="${property}: ${size}px"]:not([aria-hidden], [role=tab] *) { ${property}: ${size * scale}px !important; }`,
      ),
    )
      .flat()
      .join(''),
  });
