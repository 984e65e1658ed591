import type { ReactElement } from 'react';

import { Card, Section } from '@/components/card';
import { goBack } from '@/components/navigation';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { ScrollArea } from '@/components/scroll-area';
import { appVersion } from '@/platform/app-info';

import { FONT_LICENCES, LIBRARY_LICENCES, type Licence } from './licences';

function Licences({ title, licences }: { title: string; licences: readonly Licence[] }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {licences.map(({ licence, works }) => (
          <Row key={licence} title={licence} detail={works.join(', ')} />
        ))}
      </Card>
    </Section>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About" onBack={() => goBack('/settings')}>
      <ScrollArea textOnly>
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
        <Licences title="Font licences" licences={FONT_LICENCES} />
        <Licences title="Library licences" licences={LIBRARY_LICENCES} />
      </ScrollArea>
    </Screen>
  );
}
