export const letScreenDraw = (): Promise<void> => new Promise((drawn) => setTimeout(drawn));
