import { useRef, useState } from "react";

/**
 * Returns a function that reduces an editor's input to the fields that the admin changed, so that
 * saving keeps another admin's changes to the rest. `linkedFields` are included all or none.
 */
export function usePatchBuilder<Input extends object>(
  storedItem: object | null,
  linkedFields: (keyof Input)[] = [],
): (input: Input) => Partial<Input> {
  // `storedItem` is refetched while the form still shows the initial values.
  const [initialValues] = useState<Partial<Input>>(storedItem ?? {});
  // Accumulates across saves: after a lost reply, a reverted field must be reverted on the server.
  const changedFieldsRef = useRef(new Set<keyof Input>());

  return (input) => {
    const changedFields = changedFieldsRef.current;
    for (const field in input) {
      const changed = JSON.stringify(input[field]) !== JSON.stringify(initialValues[field]);
      if (changed) changedFields.add(field);
    }
    if (linkedFields.some((field) => changedFields.has(field))) {
      for (const field of linkedFields) changedFields.add(field);
    }

    const patch: Partial<Input> = {};
    for (const field of changedFields) patch[field] = input[field];
    return patch;
  };
}
