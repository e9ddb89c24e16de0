import extraBold from '@periyol/mobile/src/generated/fonts/Inter-ExtraBold.ttf';
import regular from '@periyol/mobile/src/generated/fonts/Inter-Regular.ttf';
import semiBold from '@periyol/mobile/src/generated/fonts/Inter-SemiBold.ttf';
import icons from '@periyol/mobile/src/generated/fonts/MaterialDesignIcons.ttf';
import { ICON_FONT, TEXT_FONTS } from '@periyol/mobile/src/theme/fonts';

const FILES = {
  [TEXT_FONTS[400]]: regular,
  [TEXT_FONTS[600]]: semiBold,
  [TEXT_FONTS[800]]: extraBold,
  [ICON_FONT]: icons,
};

/** Gives the browser the fonts that are built into the app on a phone. */
export function installFonts(): void {
  for (const [family, url] of Object.entries(FILES)) {
    const font = new FontFace(family, `url("${url}")`);
    document.fonts.add(font);
    void font.load();
  }
}
