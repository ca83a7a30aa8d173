import { PHOTO_SIZE } from "./photoSize";

const VIEW_BOX_WIDTH = 180;
const HAIR_COLOR = "#33231d";

/** SVG paths in a 180 × 240 view box, from back to front. */
const LAYERS = {
  wall: { color: "#d9e4ec", path: "M0 0h180v240H0z" },
  windows: { color: "#eef4f8", path: "M8 22h48v92H8zM126 22h48v92h-48z" },
  hair: { color: HAIR_COLOR, path: "M48 104c0-70 84-70 84 0l4 62H44z" },
  shirt: { color: "#2747d4", path: "M14 240c0-52 30-68 76-68s76 16 76 68z" },
  neck: { color: "#bd8460", path: "M77 140h26v33c-4 18-22 18-26 0z" },
  face: { color: "#d39b74", path: "M57 104c0-52 66-52 66 0 0 66-66 66-66 0z" },
  fringe: {
    color: HAIR_COLOR,
    path: "M54 106c-4-62 76-62 72 0-6-12-14-20-24-28-12 12-32 14-48 28z",
  },
  eyes: { color: HAIR_COLOR, path: "M73 111a3 3.4 0 1 0 0-.1zM101 111a3 3.4 0 1 0 0-.1z" },
  nose: { color: "#bd8460", path: "M90 113l4 12q-4 3-8 0z" },
  smile: { color: "#ffffff", path: "M78 133q12 3 24 0-12 14-24 0z" },
};

export function drawPortrait(context: CanvasRenderingContext2D): void {
  const scale = PHOTO_SIZE.width / VIEW_BOX_WIDTH;
  context.scale(scale, scale);
  for (const { color, path } of Object.values(LAYERS)) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  context.resetTransform();
}
