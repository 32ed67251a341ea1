/** Runs in the page. Returns the texts that cross the screen's sides outside a horizontal list. */
export function findClippedText(): string[] {
  const isInHorizontalList = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const crossesSide = (left < -1 && right > 0) || (right > innerWidth + 1 && left < innerWidth);
      return crossesSide && !isInHorizontalList(element);
    })
    .map((element) => element.textContent);
}
