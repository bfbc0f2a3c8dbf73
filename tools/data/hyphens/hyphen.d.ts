declare module 'hyphen/*' {
  export function hyphenateSync(text: string, options: { hyphenChar: string }): string;
}
