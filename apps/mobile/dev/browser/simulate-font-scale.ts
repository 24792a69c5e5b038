import { Dimensions, StyleSheet, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"]';
const DEFAULT_FONT_SIZE = 14;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Applies `fontScale` as a phone does. react-native-web ignores every font scaling prop. */
export function simulateFontScale(fontScale: number): void {
  function updateDimensions(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  function updateTextElements(): void {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    elements.forEach((element) => scaleText(element, fontScale));
    elements.filter((element) => getTextProps(element).adjustsFontSizeToFit).forEach(shrinkText);
  }

  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
  new MutationObserver(updateTextElements).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  element.style.fontSize = `${fontSize * multiplier}px`;
  element.style.lineHeight = lineHeight ? `${lineHeight * multiplier}px` : '';
}

function shrinkText({ style, clientWidth, scrollWidth }: HTMLElement): void {
  if (scrollWidth > clientWidth) {
    // Both widths are rounded to whole pixels.
    style.fontSize = `${(parseFloat(style.fontSize) * (clientWidth - 1)) / scrollWidth}px`;
  }
}

/** Reads the props of the `Text` that rendered `element`. They do not reach the DOM. */
function getTextProps(element: HTMLElement): TextProps {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && !fiber.memoizedProps?.style) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}
