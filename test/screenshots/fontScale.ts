import type {BrowserContext} from '@playwright/test';

const BUNDLE_URL_PATTERN = /\.(js|bundle)(\?|$)/;

/** Emulates a phone's text size setting, which react-native-web lacks. */
export const emulateFontScale = async (
  context: BrowserContext,
  fontScale: number,
) => {
  await context.addInitScript(scale => {
    const {insertRule} = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_match, property, size) => `${property}:${size * scale}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  }, fontScale);

  // Layouts read the scale from Dimensions, where it is the constant 1.
  await context.route(BUNDLE_URL_PATTERN, async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replace(/fontScale: ?1,/g, `fontScale:${fontScale},`),
    });
  });
};
