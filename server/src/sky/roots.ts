/** Where `curve`, which changes sign between `from` and `to`, is zero (the Illinois method). */
export const findRoot = (
  curve: (x: number) => number,
  from: number,
  to: number,
  tolerance: number,
): number => {
  let kept = from;
  let keptValue = curve(from);
  let latest = to;
  let latestValue = curve(to);
  // Rounding can push a root that sits on an end just outside.
  if (keptValue * latestValue >= 0) return Math.abs(keptValue) < Math.abs(latestValue) ? from : to;

  while (latestValue !== 0 && Math.abs(latest - kept) > tolerance) {
    const next = latest - (latestValue * (latest - kept)) / (latestValue - keptValue);
    const nextValue = curve(next);
    if (nextValue * latestValue < 0) {
      kept = latest;
      keptValue = latestValue;
    } else {
      keptValue /= 2;
    }
    latest = next;
    latestValue = nextValue;
  }
  return latest;
};
