const BUNDLE_URL_PATTERN = /preview\.bundle/;

// Runs in the page. react-native-web drops the two scaling props, so they are read from React.
function scaleTextElements(fontScale) {
  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      fiber = fiber.return;
    }
    return fontScale;
  }

  function scaleNewElements() {
    const selector = ':is([dir=auto], span, input, textarea):not([data-scaled])';
    for (const element of document.querySelectorAll(selector)) {
      const scale = getElementScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.scaled = 'true';
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/** Makes the phone preview scale its text, and report `fontScale`, as a phone's setting does. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTextElements, fontScale);
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
