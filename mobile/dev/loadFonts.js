import { fontFamilies } from '@feltnight/theme';

const FONT_NAMES = [...Object.values(fontFamilies), 'MaterialDesignIcons'];

/** Loads the fonts that the native projects link at build time. */
export function loadFonts() {
  return Promise.all(
    FONT_NAMES.map(async (name) => {
      document.fonts.add(await new FontFace(name, `url(/fonts/${name}.ttf)`).load());
    }),
  );
}
