/** Runs in the page. Each text or control that is cut off or split, or that no scrolling brings out from under something. */
function findMisfits({ dock }) {
  const ancestors = (element) =>
    element.parentElement ? [element.parentElement, ...ancestors(element.parentElement)] : [];
  const overflow = (element, axis) => getComputedStyle(element)[`overflow${axis}`];
  const scrolls = (element, axis) => /auto|scroll/.test(overflow(element, axis));
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]') &&
    element.getBoundingClientRect().height > 1;

  const isCutOff = (element, axis, [start, end]) => {
    const box = element.getBoundingClientRect();
    for (const frame of ancestors(element)) {
      if (scrolls(frame, axis)) return false;
      const limits = frame.getBoundingClientRect();
      const clips = frame === document.body || overflow(frame, axis) === 'hidden';
      if (clips && (box[start] < limits[start] - 1 || box[end] > limits[end] + 1)) return true;
    }
    return false;
  };

  // A longer run of letters may have nowhere else to go.
  const ORDINARY_WORD = /(?<!\S)(\p{L}{2,14}(?!\p{L})|[-+]?\$[\d,.]*\d)/gu;
  const splitsAWord = (text) =>
    [...text.childNodes]
      .filter((node) => node instanceof Text)
      .some((node) =>
        [...node.data.matchAll(ORDINARY_WORD)].some(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return (
            new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size >
            1
          );
        }),
      );

  // A toast and the privacy cover go by themselves, and the dock makes way for a phone's keyboard.
  const passing = `[data-testid^=toast], [data-testid=privacy-cover]${dock ? '' : ', [role=tablist]'}`;
  const isCovered = (control) => {
    const scrollers = ancestors(control).filter((frame) => scrolls(frame, 'X') || scrolls(frame, 'Y'));
    const positions = scrollers.map(({ scrollLeft, scrollTop }) => [scrollLeft, scrollTop]);
    const middle = () => {
      const { left, top, width, height } = control.getBoundingClientRect();
      return [left + width / 2, top + height / 2];
    };
    for (const scroller of scrollers) {
      const [[x, y], { left, top, width, height }] = [middle(), scroller.getBoundingClientRect()];
      if (scrolls(scroller, 'X')) scroller.scrollLeft += x - left - width / 2;
      if (scrolls(scroller, 'Y')) scroller.scrollTop += y - top - height / 3;
    }
    const onTop = document.elementsFromPoint(...middle()).find((one) => !one.closest(passing));
    scrollers.forEach((scroller, index) => ([scroller.scrollLeft, scroller.scrollTop] = positions[index]));
    return (
      !control.closest(passing) &&
      !control.contains(onTop) &&
      !(control.ariaDisabled && onTop?.contains(control))
    );
  };

  const all = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const named = (fault) => (element) => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  return [
    ...all('[dir=auto], input')
      .filter((text) => isCutOff(text, 'X', ['left', 'right']) || isCutOff(text, 'Y', ['top', 'bottom']))
      .map(named('cut off')),
    ...all('[dir=auto]')
      .filter((text) => text.scrollWidth > text.clientWidth + 1 && /^\W*\$[\d,.]+$/.test(text.textContent))
      .map(named('an amount is shortened')),
    ...all('[dir=auto], [dir=auto] span').filter(splitsAWord).map(named('a word is split')),
    ...all('button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]')
      .filter(isCovered)
      .map(named('out of reach')),
  ];
}

export const misfits = (page, { dock = true } = {}) => page.evaluate(findMisfits, { dock });
