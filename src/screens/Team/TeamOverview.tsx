import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import type { TeamMember } from "@/api/generated";
import { Column } from "@/components/Layout";
import {
  filterMembers,
  searchMembers,
  sortByUrgency,
  type TeamFilter,
} from "@/features/team/teamList";
import { useStatusContext } from "@/features/team/useStatusContext";

import { FilterChips } from "./FilterChips";
import { TeamMap } from "./TeamMap";
import { TeamSheet } from "./TeamSheet";

interface Props {
  members: TeamMember[];
  query: UseQueryResult;
}

export function TeamOverview({ members, query }: Props): ReactNode {
  const statusContext = useStatusContext();
  const [filter, setFilter] = useState<TeamFilter | null>(null);
  const [searchText, setSearchText] = useState<string | null>(null);
  const { nowMs } = statusContext;
  const matchingMembers = searchMembers(filterMembers(members, filter, nowMs), searchText ?? "");

  return (
    <Column fill>
      <TeamMap
        members={matchingMembers}
        statusContext={statusContext}
        filter={filter}
        controls={
          <FilterChips members={members} nowMs={nowMs} value={filter} onChange={setFilter} />
        }
      />
      <TeamSheet
        members={sortByUrgency(matchingMembers, statusContext)}
        statusContext={statusContext}
        query={query}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onClearFilter={() => setFilter(null)}
      />
    </Column>
  );
}
