/** Runs in the page. Returns the texts that cross the screen's right edge outside a horizontal list. */
export function findClippedText(): string[] {
  const isInHorizontalList = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < innerWidth && right > innerWidth + 1 && !isInHorizontalList(element);
    })
    .map((element) => element.textContent);
}
