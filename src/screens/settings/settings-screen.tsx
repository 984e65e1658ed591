import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { editSettings } from '@/commands/projects';
import { UnsavedBadge } from '@/components/badge';
import { Card, Section } from '@/components/card';
import { Choice, type Option } from '@/components/choice';
import { FormField, useAutosaveForm } from '@/components/form';
import { goBack } from '@/components/navigation';
import { Chevron, Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { ScrollArea } from '@/components/scroll-area';
import { ToggleRow } from '@/components/toggle-row';
import { autofillForm } from '@/domain/records/forms';
import type { Settings } from '@/domain/records/schemas';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { SETTINGS_ID } from '@/store/logbook';

import { ViewerLink } from './viewer-link';

const THEMES: readonly Option<Settings['theme']>[] = [
  { value: 'light', name: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', name: 'Dark', icon: 'weather-night' },
  { value: 'system', name: 'System', icon: 'cellphone' },
];

function saveSettings(edit: Partial<Settings>): void {
  editSettings(logbook(), edit);
}

export function SettingsScreen(): ReactElement {
  const { theme, autofillEnabled, autofillCamera, autofillName, autofillPosition, hapticsEnabled } =
    useLogbook((state) => state.settings);
  const form = useAutosaveForm(
    autofillForm,
    { autofillCamera, autofillName, autofillPosition },
    saveSettings,
  );
  return (
    <Screen title="Settings" onBack={() => form.finish(goBack)} keys={<UnsavedBadge id={SETTINGS_ID} />}>
      <ScrollArea>
        <Section title="Theme">
          <Choice
            name="Theme"
            options={THEMES}
            value={theme}
            onChange={(chosen) => saveSettings({ theme: chosen })}
          />
        </Section>
        <Section title="Autofill">
          <Card>
            <ToggleRow
              title="Autofill"
              on={autofillEnabled}
              onChange={(on) => saveSettings({ autofillEnabled: on })}
            />
            <FormField form={form} name="autofillCamera" label="Camera" kind="code" />
            <FormField form={form} name="autofillName" label="Name" />
            <FormField form={form} name="autofillPosition" label="Position" />
          </Card>
        </Section>
        <Section title="Companion">
          <ViewerLink />
        </Section>
        <Card>
          <ToggleRow
            title="Haptics"
            on={hapticsEnabled}
            onChange={(on) => saveSettings({ hapticsEnabled: on })}
          />
          <Row title="About" end={<Chevron />} onPress={() => router.navigate('/about')} />
        </Card>
      </ScrollArea>
    </Screen>
  );
}
