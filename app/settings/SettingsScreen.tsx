import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { ReminderSettings } from '@/components/appointments/ReminderSettings';
import { BackupSettings } from '@/components/backup/BackupSettings';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { APPEARANCE_LABELS, APPEARANCES } from '@/domain/settings';
import { joinDetails } from '@/domain/text';
import { useLockSetting } from '@/hooks/useLockSetting';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/types/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    const settings = useSettings();
    const settingsMutation = useUpdateSettings();
    const setLockEnabled = useLockSetting();

    return (
        <ScrollScreen>
            <RowGroup>
                <ListRow
                    title="About you"
                    details={[
                        joinDetails([settings.workerName, settings.workerCredential]) ||
                            'Your name and credential, for notes',
                    ]}
                    leading={<IconTile icon={UserRound} tone="accent" />}
                    onPress={() => navigation.navigate('WorkerProfile')}
                />
                <ListRow
                    title="Help"
                    details={['Videos, guides and phone lines']}
                    leading={<IconTile icon={CircleQuestionMark} tone="teal" />}
                    onPress={() => navigation.navigate('Help')}
                />
            </RowGroup>

            <SectionHeading title="Appearance" />
            <SegmentedControl
                label="Appearance"
                options={APPEARANCES}
                optionLabels={APPEARANCE_LABELS}
                value={settings.appearance}
                onChange={(appearance) => settingsMutation.mutate({ appearance })}
            />

            <SectionHeading title="Privacy" />
            <RowGroup>
                <SwitchRow
                    label="App lock"
                    description="Asks for this phone’s passcode, face or fingerprint when Evenstep opens, and after a minute away."
                    isOn={settings.lockEnabled}
                    onChange={setLockEnabled}
                />
            </RowGroup>

            <ReminderSettings />
            <BackupSettings />
        </ScrollScreen>
    );
}
