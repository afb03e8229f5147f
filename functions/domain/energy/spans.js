/**
 * Returns the part of span's value that falls in [startMs, endMs), spread evenly; null when they
 * do not overlap. A span without duration belongs to the range that contains its time.
 */
export function getSpanShare(span, startMs, endMs) {
  if (span.startMs === span.endMs) {
    return span.startMs >= startMs && span.startMs < endMs ? span.value : null;
  }
  const overlapMs = Math.min(span.endMs, endMs) - Math.max(span.startMs, startMs);
  return overlapMs > 0 ? span.value * (overlapMs / (span.endMs - span.startMs)) : null;
}
