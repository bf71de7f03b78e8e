/** Runs in the page. Lists split words, clipped text and targets too small for a glove. */
export function layoutFaults() {
  const faults = [];
  const shown = element => element.checkVisibility({ visibilityProperty: true });
  const scrollsSideways = element => /auto|scroll/.test(getComputedStyle(element).overflowX);

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!shown(node.parentElement)) {
      continue;
    }
    for (const word of node.data.matchAll(/[\p{L}\p{N}°%−'/:]+(\.\d+)?/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (new Set([...range.getClientRects()].map(line => Math.round(line.top))).size > 1) {
        faults.push(`split: ${word[0]}`);
      }
      const box = range.getBoundingClientRect();
      for (let around = node.parentElement; around; around = around.parentElement) {
        const { display, overflowY } = getComputedStyle(around);
        if (scrollsSideways(around)) {
          break;
        }
        const edge = around.getBoundingClientRect();
        const sideways =
          display !== 'contents' && (box.left < edge.left - 1 || box.right > edge.right + 1);
        if (sideways || (overflowY === 'hidden' && box.bottom > edge.bottom + 2)) {
          faults.push(`clipped: ${word[0]}`);
        }
        if (/auto|scroll/.test(overflowY)) {
          break;
        }
      }
    }
  }

  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  );
  for (const target of document.querySelectorAll(`${roles}, input`)) {
    const { width, height } = target.getBoundingClientRect();
    const least = /accept-disclaimer|analyse|add-reminder|save-reminder/.test(target.dataset.testid)
      ? 56
      : 48;
    if (shown(target) && !target.closest('[inert]') && Math.min(width, height) < least - 0.5) {
      faults.push(`small: ${target.ariaLabel ?? target.textContent}`);
    }
  }
  return [...new Set(faults)];
}
