import { useState, type ReactElement } from 'react';

import { Card, Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { goBack } from '@/components/navigation';
import { Chevron, Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { appVersion } from '@/platform/app-info';

import { LicencePanel } from './licence-panel';
import licences, { type LicensedWork } from './licences.generated';

function AppFacts(): ReactElement {
  return (
    <>
      <Card>
        <Row title="Take Log" detail={`Version ${appVersion()}`} />
      </Card>
      <Section title="Your data">
        <Card>
          <Row
            title="On this device"
            detail="There is no account and no server. Deleting the app, or a browser’s site data, deletes the log. Export a project file to keep a copy."
          />
          <Row
            title="Backups"
            detail="An iPhone’s own device backup includes the log. Android’s cloud backup is off."
          />
          <Row
            title="Network"
            detail="The only request is for the viewer’s store page, after you tap its link."
          />
        </Card>
      </Section>
    </>
  );
}

export function AboutScreen(): ReactElement {
  const [shown, setShown] = useState<LicensedWork>();
  const renderWork = (work: LicensedWork): ReactElement => (
    <Row
      key={work.name}
      title={work.name}
      detail={work.licence}
      end={<Chevron />}
      onPress={() => setShown(work)}
    />
  );
  return (
    <Screen
      title="About"
      onBack={() => goBack('/settings')}
      panel={shown && <LicencePanel work={shown} onClose={() => setShown(undefined)} />}>
      <CardList
        items={licences.libraries}
        keyOf={({ name }) => name}
        renderRow={renderWork}
        header={
          <>
            <AppFacts />
            <Section title="Font licences">
              <Card>{licences.fonts.map(renderWork)}</Card>
            </Section>
            <Section title="Library licences" />
          </>
        }
      />
    </Screen>
  );
}
