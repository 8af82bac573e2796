/** A "w" that ends as a rising line under a dot, in a 100 × 100 view box. */
export const BRAND_MARK = {
  path: 'M21 43 L34 70 L47 48 L60 70 L73 40',
  strokeWidth: 8,
  cornerRadius: 28,
  dot: { cx: 79, cy: 26, r: 6.5 },
} as const;
