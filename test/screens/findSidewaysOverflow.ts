/** Runs in the page. Returns each visible text that crosses the viewport's edge or its parent's. */
export function findSidewaysOverflow(): string[] {
  const TOLERANCE_PX = 1;
  const texts = [
    ...document.querySelectorAll('[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)'),
  ];
  const carousels = [...document.querySelectorAll('div')].filter(
    element =>
      element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto',
  );
  return texts
    .filter(text => {
      const {left, right, width} = text.getBoundingClientRect();
      const parent = text.parentElement!.getBoundingClientRect();
      const isOutside =
        left < Math.max(parent.left, 0) - TOLERANCE_PX ||
        right > Math.min(parent.right, window.innerWidth) + TOLERANCE_PX;
      return width > 0 && isOutside && !carousels.some(carousel => carousel.contains(text));
    })
    .map(text => text.textContent);
}
