/**
 * Runs in the page. Presses a control as a screen reader does, then waits until one test id `shows`, or one `goes`.
 * That takes no frames, where a tap waits for several.
 */
export async function act({ press, nth = 0, shows, goes }) {
  const shown = (id) =>
    [...document.querySelectorAll(`[data-testid="${id}"]`)].filter((one) => one.checkVisibility());
  const [going] = shown(goes);
  if (press) shown(press)[nth].click();
  while (shows ? shown(shows).length === 0 : going?.isConnected) {
    const { promise, resolve } = Promise.withResolvers();
    const observer = new MutationObserver(resolve);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await promise;
    observer.disconnect();
  }
  // Lets React run the new screen's effects, which set its timers.
  await scheduler.postTask(() => {}, { priority: 'background' });
}
