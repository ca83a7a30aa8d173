import { computeNoise, listIntegers } from "../numbers";
import { PHOTO_SIZE } from "./photoSize";

const SHELF_COUNT = 5;
const SHELF_HEIGHT = PHOTO_SIZE.height / SHELF_COUNT;
const BOARD_HEIGHT = 64;
const PRODUCT_GAP = 10;

interface Product {
  isBottle: boolean;
  width: number;
  height: number;
  hue: number;
  facingCount: number;
  price: number;
}

function createProduct(...seeds: number[]): Product {
  const isBottle = computeNoise(...seeds, 0) < 0.45;
  return {
    isBottle,
    width: (isBottle ? 100 : 140) + computeNoise(...seeds, 1) * 50,
    height: (isBottle ? 280 : 200) + computeNoise(...seeds, 2) * 100,
    hue: computeNoise(...seeds, 3) * 250 - 20,
    facingCount: 2 + Math.floor(computeNoise(...seeds, 4) * 3),
    price: 12 + Math.floor(computeNoise(...seeds, 5) * 60),
  };
}

/** Draws one unit that stands on y = 0. */
function drawProduct(context: CanvasRenderingContext2D, product: Product, left: number): void {
  const { isBottle, width, height, hue } = product;
  const bodyHeight = isBottle ? height * 0.78 : height;

  context.fillStyle = `hsl(${hue} 62% 48%)`;
  context.beginPath();
  context.roundRect(left, -bodyHeight, width, bodyHeight, isBottle ? [56, 56, 16, 16] : 8);
  if (isBottle) context.roundRect(left + width * 0.32, -height, width * 0.36, height / 2, 8);
  context.fill();

  context.fillStyle = `hsl(${hue} 60% 95%)`;
  context.fillRect(left, -bodyHeight * 0.66, width, bodyHeight * 0.42);
  if (isBottle) context.fillRect(left + width * 0.3, -height, width * 0.4, 26);

  context.fillStyle = `hsl(${hue + 30} 70% 48%)`;
  context.beginPath();
  context.arc(left + width / 2, -bodyHeight * 0.45, bodyHeight * 0.13, 0, 2 * Math.PI);
  context.fill();

  context.fillStyle = "rgb(255 255 255 / 22%)";
  context.fillRect(left + 14, -bodyHeight * 0.84, 12, bodyHeight * 0.76);
}

function drawPriceTag(context: CanvasRenderingContext2D, price: number, left: number): void {
  context.fillStyle = price % 4 === 0 ? "#ffd84d" : "#ffffff";
  context.fillRect(left, 9, 150, BOARD_HEIGHT - 18);
  context.fillStyle = "#22242b";
  context.font = "34px Inter_700Bold, sans-serif";
  context.fillText(`$${price}.50`, left + 14, 44);
}

function drawShelf(context: CanvasRenderingContext2D, seed: number, shelfIndex: number): void {
  const backPanel = context.createLinearGradient(0, BOARD_HEIGHT - SHELF_HEIGHT, 0, 0);
  backPanel.addColorStop(0, "#6f6a62");
  backPanel.addColorStop(0.5, "#c4beb2");
  context.fillStyle = backPanel;
  context.fillRect(0, BOARD_HEIGHT - SHELF_HEIGHT, PHOTO_SIZE.width, SHELF_HEIGHT);
  context.fillStyle = "#e4e1da";
  context.fillRect(0, 0, PHOTO_SIZE.width, BOARD_HEIGHT);

  let left = -40;
  for (let productIndex = 0; left < PHOTO_SIZE.width; productIndex += 1) {
    const product = createProduct(seed, shelfIndex, productIndex);
    drawPriceTag(context, product.price, left + 60);
    for (let unitIndex = 0; unitIndex < product.facingCount; unitIndex += 1) {
      drawProduct(context, product, left);
      left += product.width + PRODUCT_GAP;
    }
    left += 2 * PRODUCT_GAP;
  }
}

/** Draws store shelves whose products depend on `seed`. */
export function drawShelves(context: CanvasRenderingContext2D, seed: number): void {
  for (const shelfIndex of listIntegers(1, SHELF_COUNT)) {
    context.translate(0, shelfIndex * SHELF_HEIGHT - BOARD_HEIGHT);
    drawShelf(context, seed, shelfIndex);
    context.resetTransform();
  }
}
