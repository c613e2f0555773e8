import type { ReactNode } from 'react';
import appConfig from '../app.json';
import { RecordsCard } from '../components/settings/RecordsCard';
import { UnlockCard } from '../components/settings/UnlockCard';
import { WatchCard } from '../components/settings/WatchCard';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TitledCard } from '../components/ui/TitledCard';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <Text variant="title" role="heading">
          Settings
        </Text>
        <RecordsCard />
        <UnlockCard />
        <WatchCard />
        <TitledCard title="About" footnote={`Version ${appConfig.expo.version}`}>
          <Text color="secondaryText">Ringbook is independent of any governing body.</Text>
          <Text color="secondaryText">
            There is no account and no tracking. Your log leaves this phone only in a file that you share.
          </Text>
          <Text color="secondaryText">Phone backups leave it out, so make your own above.</Text>
        </TitledCard>
      </ScrollBody>
    </Screen>
  );
}
