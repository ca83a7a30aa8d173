import { randomInt } from "node:crypto";

import type { Answer, FormField } from "@/api/generated";

const YES_PROBABILITY = 0.75;
const COMMENTS = ["The manager asked for a larger order.", "The cooler light is broken."];

export function drawBoolean(probability: number): boolean {
  return Math.random() < probability;
}

function drawItem(items: string[]): string {
  return items[randomInt(items.length)] ?? "";
}

function drawNumber({ min, max }: FormField): number {
  return randomInt(min ?? 0, (max ?? 50) + 1);
}

function drawAnswer(field: FormField): Answer {
  switch (field.type) {
    case "number":
      return drawNumber(field);
    case "yes_no":
      return drawBoolean(YES_PROBABILITY);
    case "text":
      return drawItem(COMMENTS);
    case "single_choice":
      return drawItem(field.options);
    case "multiple_choice":
      return [drawItem(field.options)];
    case "product_list":
      return Object.fromEntries(
        field.productIds.map((id) => [
          id,
          field.productValueType === "number" ? drawNumber(field) : drawBoolean(YES_PROBABILITY),
        ]),
      );
    case "photo":
      return null;
  }
}

export function drawAnswers(fields: FormField[]): Record<string, Answer> {
  return Object.fromEntries(fields.map((field) => [field.key, drawAnswer(field)]));
}
