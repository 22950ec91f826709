import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

/** Runs in the page, so it can use nothing from this module. */
function applyFontScale(fontScale: number): void {
  const SHRINK_STEP = 0.05;

  function setScale(element: HTMLElement | SVGElement, scale: number): void {
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }

  // react-native-web drops these props, so they are read from the component that rendered the element.
  function readTextProps(element: HTMLElement): TextProps {
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber$'),
    )?.[1].return;
    let props = {};
    while (fiber && typeof fiber.type !== 'string') {
      props = { ...fiber.memoizedProps, ...props };
      fiber = fiber.return;
    }
    return props;
  }

  setScale(document.body, fontScale);
  document
    .querySelectorAll<HTMLElement>('svg, .date-time-picker')
    .forEach(element => setScale(element, 1));

  for (const element of document.querySelectorAll<HTMLElement>(
    '[dir="auto"]',
  )) {
    const props = readTextProps(element);
    const maxScale =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    let scale = Math.min(fontScale, maxScale || Infinity);
    const minScale = scale * (props.minimumFontScale ?? 0.25);
    setScale(element, scale);
    while (
      props.adjustsFontSizeToFit &&
      scale > minScale &&
      element.scrollWidth > element.clientWidth
    ) {
      scale -= SHRINK_STEP;
      setScale(element, scale);
    }
  }
}

/**
 * Scales font sizes and line heights as a phone does: within `allowFontScaling`
 * (false for icons), `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, and not in SVG.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(applyFontScale, fontScale);
}
