import AxeBuilder from '@axe-core/playwright';

/** Returns one line for each element of `page` that breaks an axe rule. */
export async function listViolations(page, { rules } = {}) {
  const builder = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (rules ? builder.withRules(rules) : builder).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the pixels by which the document is wider than the viewport. */
export function measureHorizontalOverflow(page) {
  return page.evaluate(() => {
    const { scrollWidth, clientWidth } = document.documentElement;
    return scrollWidth - clientWidth;
  });
}
