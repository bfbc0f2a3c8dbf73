/** Runs in the page. Lists text that is cut off or untranslated, and controls too small for a thumb. */
export function layoutFaults({ mustFitWithoutScrolling }) {
  const faults = [];
  const shown = (el) => el.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const scrolls = (el, axis) => ['auto', 'scroll'].includes(getComputedStyle(el)[`overflow${axis}`]);
  const SLACK = 1.5;

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    const text = node.textContent.trim();
    if (!/[\p{L}\p{N}]/u.test(text) || !shown(node.parentElement)) continue;
    if (/^[a-z]\w+(\.\w+)+$|\{\{/.test(text)) faults.push(`untranslated: ${text}`);
    // A soft hyphen starts a new text node, so this finds only the breaks that show no hyphen.
    const range = document.createRange();
    for (const { 0: word, index } of node.textContent.matchAll(/\p{Script=Latin}+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) faults.push(`breaks: ${word}`);
    }
    range.selectNode(node);
    const box = range.getBoundingClientRect();
    // The text must lie within each box around it, up to the first one that scrolls that way.
    const open = { X: true, Y: true };
    for (let el = node.parentElement; el; el = el.parentElement) {
      const style = getComputedStyle(el);
      if (['contents', 'inline'].includes(style.display)) continue;
      open.X &&= !scrolls(el, 'X');
      open.Y &&= !scrolls(el, 'Y');
      const around = el.getBoundingClientRect();
      // Spaces at a line's end hang outside it, and letters may stand a little out of their line.
      const em = parseFloat(getComputedStyle(node.parentElement).fontSize);
      const wide = box.left < around.left - SLACK || box.right > around.right + SLACK + em / 3;
      const tall = box.top < around.top - em / 3 || box.bottom > around.bottom + em / 3;
      if ((open.X && wide) || (open.Y && tall)) {
        faults.push(`overflows: ${text}`);
        break;
      }
    }
  }

  const controls =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], input';
  for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.push(`too small: ${control.ariaLabel}`);
  }

  if (mustFitWithoutScrolling) {
    const scrolling = [...document.querySelectorAll('div')].filter((el) => shown(el) && scrolls(el, 'Y'));
    if (scrolling.some((el) => el.scrollHeight > el.clientHeight)) faults.push('needs scrolling');
  }
  return faults;
}
