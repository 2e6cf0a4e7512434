// Playwright serializes these functions and runs them in the page, so each is self-contained.

/** Resolves true if fonts and images have loaded and no element moves during a short interval. */
export async function checkScreenIsStable(): Promise<boolean> {
  const observationIntervalMs = 350;

  async function readLayout(): Promise<string> {
    await new Promise(requestAnimationFrame);
    // A spinner never stops.
    const elements = document.querySelectorAll('body *:not([role="progressbar"] *)');
    return JSON.stringify(Array.from(elements, element => element.getBoundingClientRect()));
  }

  const initialLayout = await readLayout();
  await new Promise(resolve => setTimeout(resolve, observationIntervalMs));
  return (
    (await readLayout()) === initialLayout &&
    document.fonts.status === 'loaded' &&
    Array.from(document.images).every(image => image.complete) &&
    document.querySelector('[data-testid="downloading-image"]') === null
  );
}

/** Describes each visible control of the app that has no accessible name or is too small. */
export function listControlViolations(): string[] {
  const minTargetSize = 48;
  const controlSelector =
    'a, button, input, textarea, [tabindex="0"], [role="button"], [role="checkbox"], [role="link"], [role="radio"], [role="switch"], [role="tab"]';
  const excludedSelector = '[aria-hidden="true"], [inert], .system-dialog, .status-bar-button';
  const iconGlyphPattern = /\p{Private_Use}/gu;

  function getAccessibleName(control: HTMLElement): string {
    const label = document.getElementById(control.getAttribute('aria-labelledby') ?? '');
    const name = label?.innerText ?? control.ariaLabel ?? control.innerText;
    return name.replace(iconGlyphPattern, '').trim();
  }

  function isOperable(control: HTMLElement): boolean {
    return (
      control.checkVisibility({ visibilityProperty: true }) &&
      getComputedStyle(control).pointerEvents !== 'none' &&
      control.closest(excludedSelector) === null
    );
  }

  const controls = Array.from(document.querySelectorAll<HTMLElement>(controlSelector));
  return controls.filter(isOperable).flatMap(control => {
    const name = getAccessibleName(control);
    const { offsetWidth: width, offsetHeight: height } = control;
    const { x, y } = control.getBoundingClientRect();
    if (name === '') return `The ${width}x${height} control at ${x},${y} has no accessible name`;
    return Math.min(width, height) < minTargetSize ? `"${name}" is only ${width}x${height}` : [];
  });
}

/** Returns viewport points along each path of `svgMarkup`, scaled to fit and centred in `target`. */
export function sampleSvgPaths(target: Element, svgMarkup: string): { x: number; y: number }[][] {
  const sampleSpacing = 24;
  const { x, y, width, height } = target.getBoundingClientRect();
  const container = document.createElement('div');
  container.innerHTML = svgMarkup.replace(
    '<svg',
    `<svg style="position: fixed; left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px"`,
  );
  document.body.append(container);

  const strokes = Array.from(container.querySelectorAll('path'), path =>
    Array.from({ length: path.getTotalLength() / sampleSpacing + 1 }, (_, index) => {
      const point = DOMPoint.fromPoint(path.getPointAtLength(index * sampleSpacing));
      return point.matrixTransform(path.getScreenCTM() ?? undefined).toJSON();
    }),
  );
  container.remove();
  return strokes;
}
