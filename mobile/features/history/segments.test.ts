import { buildSegments, findSegmentAt } from "./segments";

it("draws one category as the whole circle", () => {
  expect(buildSegments([{ category: "mobile", total: "5.00" }])).toEqual([
    { category: "mobile", start: 0, end: 1 },
  ]);
});

it("keeps a tiny share large enough to see", () => {
  const [, segment] = buildSegments([
    { category: "utilities", total: "10000.00" },
    { category: "mobile", total: "0.01" },
  ]);

  expect(segment?.start).toBeLessThan(0.98);
  expect(segment?.end).toBeCloseTo(1);
});

it.each([
  [50, 0, "utilities"],
  [0, 50, "utilities"],
  [-40, -30, "mobile"],
])("finds the segment at (%i, %i)", (x, y, expectedCategory) => {
  const segments = buildSegments([
    { category: "utilities", total: "75.00" },
    { category: "mobile", total: "25.00" },
  ]);

  expect(findSegmentAt(segments, x, y)?.category).toBe(expectedCategory);
});
