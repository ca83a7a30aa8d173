import { findPolygonProblem, insertVertex, parseVertexList } from "./polygonRules";

const SOUTH_WEST = { lat: 19.43, lng: -99.15 };
const SOUTH_EAST = { lat: 19.43, lng: -99.13 };
const NORTH_EAST = { lat: 19.45, lng: -99.13 };
const NORTH_WEST = { lat: 19.45, lng: -99.15 };
const SQUARE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

function buildRegularPolygon(vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return { lat: 19.44 + Math.sin(angle) / 100, lng: -99.14 + Math.cos(angle) / 100 };
  });
}

test.each([
  [2, "tooFewPoints"],
  [3, null],
  [200, null],
  [201, "tooManyPoints"],
])("the problem of a regular polygon of %d vertices is %s", (vertexCount, expected) => {
  expect(findPolygonProblem(buildRegularPolygon(vertexCount))).toBe(expected);
});

test("crossing edges are a self-intersection", () => {
  expect(findPolygonProblem([SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST])).toBe(
    "selfIntersection",
  );
});

test("collinear vertices enclose no area", () => {
  expect(findPolygonProblem([SOUTH_WEST, { lat: 19.43, lng: -99.14 }, SOUTH_EAST])).toBe("noArea");
});

test.each([
  ["south", { lat: 19.425, lng: -99.14 }, 1],
  ["east", { lat: 19.44, lng: -99.132 }, 2],
  ["closing west", { lat: 19.44, lng: -99.16 }, 4],
])("a vertex near the %s edge splits that edge", (_edgeName, position, expectedIndex) => {
  expect(insertVertex(SQUARE, position).indexOf(position)).toBe(expectedIndex);
});

test.each([5, 6, 12, 40])("%d corners added in order form their polygon", (vertexCount) => {
  const corners = buildRegularPolygon(vertexCount);

  expect(corners.reduce(insertVertex, [])).toEqual(corners);
});

test("a vertex list ignores empty lines and a repeated closing vertex", () => {
  const text = "19.43, -99.15\n\n19.43, -99.13\n19.45, -99.13\n19.43, -99.15\n";

  expect(parseVertexList(text)).toEqual({ vertices: [SOUTH_WEST, SOUTH_EAST, NORTH_EAST] });
});

test("a vertex list reports its first invalid line", () => {
  expect(parseVertexList("19.43, -99.15\n\n19.43\nnorth")).toEqual({ invalidLineNumber: 3 });
});
