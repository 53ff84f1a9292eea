/** The offset that a page's `after` stands for. */
export function offsetOf(after: string | undefined): number {
  return Number(after ?? 0);
}

/** The `next` of a page, or null on the last one. */
export function nextPage(
  after: string | undefined,
  size: number,
  total: number,
): string | null {
  const next = offsetOf(after) + size;
  return next < total ? String(next) : null;
}
