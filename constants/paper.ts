/** In points, 72 to the inch. */
export const A4 = { width: 595, height: 842, margin: 45 } as const;
