/** The Daily Flag's shut tiles, in both themes. Purple, since no flag has a field or a stripe of it. */
export const cover = { ground: '#A435CF', ink: '#FFFFFE' } as const;
