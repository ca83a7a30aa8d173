import type { ComponentProps, ReactNode } from "react";

import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";

import { QueryFallback } from "../QueryStates";
import { FormSkeleton } from "./FormSkeleton";

type Props = Pick<ComponentProps<typeof QueryFallback>, "query"> & { title: string };

/** Stands in for an editor whose data is loading or has failed to load. */
export function EditorFallback({ title, query }: Props): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
