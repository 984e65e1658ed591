/** Runs in the page. Lists what is too small to tap, under 7:1 or cut off, among all that can be reached. */
export function audit() {
  const faults = [];
  const reachable = (element) =>
    !element.closest('[inert], #announcements, noscript') &&
    element.checkVisibility({ opacityProperty: true });
  const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);

  const CONTROLS =
    'input, textarea, a, [role=button], [role=radio], [role=switch], [data-testid=drag-handle]';
  const controls = [...document.querySelectorAll(CONTROLS)].filter(reachable);
  for (const control of controls) {
    const { width, height, left, right } = control.getBoundingClientRect();
    if (left < 0 || right > innerWidth + 1) faults.push(`${control.ariaLabel} is off the screen`);
    if (Math.min(width, height) < 55.9) faults.push(`${control.ariaLabel} is ${width} by ${height}`);
  }

  const opaqueColours = (css) => css.match(/rgb\(.*?\)/g) ?? [];
  const luminance = (colour) =>
    colour
      .match(/\d+/g)
      .map((level) => level / 255)
      .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4))
      .reduce((sum, level, at) => sum + level * [0.2126, 0.7152, 0.0722][at], 0.05);
  // Large text gets no allowance, and text on a gradient is held against both of its ends.
  const checkContrast = (element, ink, text) => {
    const grounds = ancestry(element)
      .map((box) => getComputedStyle(box))
      .map((style) => opaqueColours(style.backgroundImage + style.backgroundColor))
      .find((colours) => colours.length > 0);
    for (const ground of grounds) {
      const [dark, light] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
      if (!(light / dark >= 7)) faults.push(`“${text}” is ${(light / dark).toFixed(1)}:1`);
    }
  };
  for (const field of controls.filter((control) => 'placeholder' in control)) {
    checkContrast(
      field,
      getComputedStyle(field, field.value ? null : '::placeholder').color,
      field.ariaLabel,
    );
  }

  const isCutOff = (node) => {
    const range = document.createRange();
    range.selectNode(node);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    // A font's box is taller than its letters.
    const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) / 4;
    let scrolls = false;
    return ancestry(node.parentElement).some((box) => {
      const { overflowX, overflowY } = getComputedStyle(box);
      scrolls ||= overflowY === 'auto' && box.clientHeight >= 56;
      if (overflowX === 'visible' && !controls.includes(box)) return false;
      const edge = box.getBoundingClientRect();
      const spills = top < edge.top - slack || bottom > edge.bottom + slack;
      return left < edge.left - 1 || right > edge.right + 1 || (spills && !scrolls);
    });
  };
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data, parentElement } = texts.currentNode;
    if (!data.trim() || !reachable(parentElement) || controls.includes(parentElement)) continue;
    checkContrast(parentElement, getComputedStyle(parentElement).color, data);
    // A screen's title ends in an ellipsis after two lines. The slate's is whole in the Day menu.
    const isTitle =
      parentElement.matches('h1, [aria-label^="Day menu"] *') &&
      getComputedStyle(parentElement).webkitLineClamp === '2';
    if (!isTitle && isCutOff(texts.currentNode)) faults.push(`“${data}” is cut off`);
  }
  return faults;
}
