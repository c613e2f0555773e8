import { useNavigation } from '@react-navigation/native';
import kebabCase from 'lodash/kebabCase';
import { useState, type ReactNode } from 'react';
import { useRequestUpgrade } from '../../contexts/UpgradeContext';
import { formatCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import { writeBackup } from '../../domain/csv/backup/writeBackup';
import { exportRuns } from '../../domain/csv/exportRuns';
import { findShortName, getShortName } from '../../domain/dog';
import { formatCount } from '../../domain/text';
import { useCsvShare } from '../../hooks/useCsvShare';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import {
  selectConfirmedRunCount,
  selectDogRuns,
  selectDogs,
  selectDrafts,
  selectIsUnlocked,
  selectLogbook,
} from '../../store/selectors';
import { backupShared } from '../../store/settingsSlice';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Column, Divider } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { TitledCard } from '../ui/TitledCard';

const ALL_DOGS = 'All dogs';

/** Backup, import and export. */
export function RecordsCard(): ReactNode {
  const navigation = useNavigation();
  const store = useAppStore();
  const requestUpgrade = useRequestUpgrade();
  const { progress, failedJob, shareCsv } = useCsvShare();
  const [exportScope, setExportScope] = useState(ALL_DOGS);
  const isLocked = !useAppSelector(selectIsUnlocked);
  const dogs = useAppSelector(selectDogs);
  const hasDrafts = useAppSelector(selectDrafts).length > 0;
  const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
  const exportDog = dogs.find((dog) => dog.id === exportScope);
  const exportCount = useAppSelector((state) =>
    exportDog ? selectDogRuns(state, exportDog.id).length : selectConfirmedRunCount(state),
  );

  function shareBackup(): void {
    if (isLocked) return requestUpgrade({ reason: 'feature' });
    void shareCsv({
      fileLabel: 'backup',
      createText: (onProgress) => writeBackup(selectLogbook(store.getState()), onProgress),
      onShared: () => store.dispatch(backupShared(Date.now())),
    });
  }

  function shareExport(): void {
    if (isLocked) return requestUpgrade({ reason: 'feature' });
    void shareCsv({
      fileLabel: exportDog ? kebabCase(`${getShortName(exportDog)} runs`) : 'runs',
      createText(onProgress) {
        const state = store.getState();
        return exportRuns(
          { dogs, runs: exportDog ? selectDogRuns(state, exportDog.id) : selectLogbook(state).runs },
          onProgress,
        );
      },
    });
  }

  return (
    <TitledCard title="Your records">
      <Column>
        <ActionRow
          icon="shield-checkmark-outline"
          title="Back up everything"
          detail={
            lastBackupAt === null
              ? 'No backup yet'
              : `Last made ${formatCalendarDate(toCalendarDate(lastBackupAt))}`
          }
          isLocked={isLocked}
          disabled={progress !== null || (dogs.length === 0 && !hasDrafts)}
          onPress={shareBackup}
        />
        <ActionRow
          icon="download-outline"
          title="Import"
          detail="A backup or your own spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </Column>
      <Divider />
      <Column>
        {dogs.length > 1 && (
          <ChoiceGroup
            label="Runs to export"
            layout="scrollingChips"
            options={[ALL_DOGS, ...dogs.map((dog) => dog.id)]}
            getLabel={(option) => findShortName(dogs, option) || ALL_DOGS}
            value={exportDog?.id ?? ALL_DOGS}
            onChange={setExportScope}
          />
        )}
        <ActionRow
          icon="share-outline"
          title="Export CSV"
          detail={exportCount === 0 ? 'No runs yet' : `${formatCount(exportCount, 'run')} for a spreadsheet`}
          isLocked={isLocked}
          disabled={progress !== null || exportCount === 0}
          onPress={shareExport}
        />
      </Column>
      {progress !== null && <ProgressBar label="Preparing the file" fraction={progress} />}
      {failedJob && (
        <Column>
          <Notice kind="error" message="The file could not be shared." />
          <Button label="Try again" variant="secondary" onPress={() => shareCsv(failedJob)} />
        </Column>
      )}
    </TitledCard>
  );
}
