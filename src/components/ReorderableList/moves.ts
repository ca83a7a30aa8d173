interface Move {
  name: "up" | "down" | "start" | "end";
  targetIndex: number;
}

/** Returns the moves that take the item at `index` to distinct other indexes. */
export function listMoves(index: number, itemCount: number): Move[] {
  const lastIndex = itemCount - 1;
  const moves: Move[] = [];
  if (index > 0) moves.push({ name: "up", targetIndex: index - 1 });
  if (index < lastIndex) moves.push({ name: "down", targetIndex: index + 1 });
  if (index > 1) moves.push({ name: "start", targetIndex: 0 });
  if (index < lastIndex - 1) moves.push({ name: "end", targetIndex: lastIndex });
  return moves;
}

export function moveItem<Item>(items: Item[], index: number, targetIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(index, 1);
  reorderedItems.splice(targetIndex, 0, ...movedItems);
  return reorderedItems;
}
