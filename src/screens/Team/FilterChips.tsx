import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TeamMember } from "@/api/generated";
import { Chip, ChipBar } from "@/components/Chip";
import { useFormatter } from "@/features/session/useSession";
import { STATUS_TONES } from "@/features/team/memberStatus";
import { filterMembers, TEAM_FILTERS, type TeamFilter } from "@/features/team/teamList";
import { useTranslation } from "@/locales/useTranslation";
import { TONE_TOKENS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

/** For these, a count of zero is information too. */
const PERMANENT_FILTERS: TeamFilter[] = ["inZone", "outside"];

interface Props {
  members: TeamMember[];
  nowMs: number;
  value: TeamFilter | null;
  onChange: (filter: TeamFilter | null) => void;
}

export function FilterChips({ members, nowMs, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();

  return (
    <ChipBar>
      {TEAM_FILTERS.map((filter) => {
        const memberCount = filterMembers(members, filter, nowMs).length;
        const selected = filter === value;
        if (memberCount === 0 && !selected && !PERMANENT_FILTERS.includes(filter)) return null;
        const backgroundColor = colors[TONE_TOKENS[STATUS_TONES[filter]].foreground];
        return (
          <Chip
            key={filter}
            floating
            selected={selected}
            label={t(`team.filters.${filter}`, { total: formatNumber(memberCount) })}
            leading={<View style={[styles.dot, { backgroundColor }]} />}
            onPress={() => onChange(selected ? null : filter)}
          />
        );
      })}
    </ChipBar>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: RADIUS.pill } });
