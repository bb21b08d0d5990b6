import type { CategoryTotal, CategoryTotalCategory } from "@/api/generated/endpoints.schemas";
import { toMinorUnits } from "@/utils/amounts";

export type Category = CategoryTotalCategory;

/** An arc of the donut. `start` and `end` are fractions of the circle, clockwise from the top. */
export interface Segment {
  category: Category;
  start: number;
  end: number;
}

// A smaller share could be neither seen nor tapped.
const MIN_SHARE = 0.025;

export function buildSegments(totals: CategoryTotal[]): Segment[] {
  const sum = totals.reduce((result, { total }) => result + toMinorUnits(total), 0);
  const getShare = ({ total }: CategoryTotal): number =>
    Math.max(toMinorUnits(total) / sum, MIN_SHARE);
  const shareSum = totals.reduce((result, item) => result + getShare(item), 0);
  let end = 0;
  return totals.map((item) => {
    const start = end;
    end += getShare(item) / shareSum;
    return { category: item.category, start, end };
  });
}

/** `x` and `y` are measured from the donut's centre, with `y` pointing down. */
export function findSegmentAt(segments: Segment[], x: number, y: number): Segment | undefined {
  const fraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return segments.find(({ start, end }) => start <= fraction && fraction < end);
}
