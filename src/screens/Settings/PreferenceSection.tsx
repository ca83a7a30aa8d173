import type { LucideIcon } from "lucide-react-native";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useNotice } from "@/components/Notice";
import { type Option, OptionSheet } from "@/components/OptionSheet";
import { Section } from "@/components/Section";
import type { Preferences } from "@/features/preferences/PreferenceManager";
import { useServices } from "@/features/session/services";
import { useTranslation } from "@/locales/useTranslation";

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: LucideIcon;
  title: string;
  options: Option<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { preferenceManager } = useServices();
  const showNotice = useNotice();
  const value = useStore(preferenceManager.state).preferences[name];
  const [sheetOpen, setSheetOpen] = useState(false);

  function saveValue(newValue: Preferences[Name]): void {
    preferenceManager
      .updatePreferences({ [name]: newValue })
      .catch(() => showNotice("error", t("common.saveFailed")));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={saveValue}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PreferenceSection(): ReactNode {
  const { t } = useTranslation();
  const systemOption: Option<"system"> = {
    value: "system",
    label: t("settings.preferences.system"),
    description: t("settings.preferences.systemDescription"),
  };
  return (
    <Section title={t("settings.preferences.title")}>
      <ListGroup>
        <PreferenceRow
          name="language"
          icon={Languages}
          title={t("settings.preferences.language")}
          // Not translated, so that a user finds their language whichever one is active.
          options={[
            systemOption,
            { value: "en", label: "English" },
            { value: "es", label: "Español" },
          ]}
        />
        <PreferenceRow
          name="appearance"
          icon={SunMoon}
          title={t("settings.preferences.appearance")}
          options={[
            systemOption,
            { value: "light", label: t("settings.preferences.light") },
            { value: "dark", label: t("settings.preferences.dark") },
          ]}
        />
      </ListGroup>
    </Section>
  );
}
