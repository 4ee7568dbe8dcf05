import { AgendaScreen } from './agenda/AgendaScreen';
import { AppointmentDetailScreen } from './appointments/AppointmentDetailScreen';
import { AppointmentFormScreen } from './appointments/AppointmentFormScreen';
import { AppointmentListScreen } from './appointments/AppointmentListScreen';
import { EraseDataScreen } from './backup/EraseDataScreen';
import { ImportBackupScreen } from './backup/ImportBackupScreen';
import { CheckInHistoryScreen } from './checkIns/CheckInHistoryScreen';
import { CaseloadScreen } from './clients/CaseloadScreen';
import { ClientFormScreen } from './clients/ClientFormScreen';
import { ClientHubScreen } from './clients/ClientHubScreen';
import { HelpScreen } from './help/HelpScreen';
import { HelpGuideScreen } from './help/HelpGuideScreen';
import { TutorialScreen } from './help/TutorialScreen';
import { NoteEditorScreen } from './notes/NoteEditorScreen';
import { NoteListScreen } from './notes/NoteListScreen';
import { NoteLogScreen } from './notes/NoteLogScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { WorkerProfileScreen } from './settings/WorkerProfileScreen';
import { SharePlansScreen } from './sharing/SharePlansScreen';
import { Stack } from './stack';

/** The screens that exist only outside client view. The first is the initial route. */
export const workerScreens = (
    <>
        <Stack.Screen
            name="Caseload"
            component={CaseloadScreen}
            options={{ title: 'Caseload', headerTitle: '' }}
        />
        <Stack.Screen
            name="ClientHub"
            component={ClientHubScreen}
            options={{ title: 'Client', headerTitle: '' }}
        />
        <Stack.Screen
            name="ClientForm"
            component={ClientFormScreen}
            options={({ route }) => ({ title: route.params.clientId ? 'Edit client' : 'New client' })}
        />
        <Stack.Screen
            name="CheckInHistory"
            component={CheckInHistoryScreen}
            options={{ title: 'Check-ins' }}
        />
        <Stack.Screen
            name="AppointmentList"
            component={AppointmentListScreen}
            options={{ title: 'Appointments' }}
        />
        <Stack.Screen
            name="AppointmentDetail"
            component={AppointmentDetailScreen}
            options={{ title: 'Appointment' }}
        />
        <Stack.Screen
            name="AppointmentForm"
            component={AppointmentFormScreen}
            options={({ route }) => ({
                title: route.params.appointmentId ? 'Edit appointment' : 'New appointment',
            })}
        />
        <Stack.Screen name="NoteList" component={NoteListScreen} options={{ title: 'Notes' }} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} options={{ title: 'Note' }} />
        <Stack.Screen name="NoteLog" component={NoteLogScreen} options={{ title: 'Note log' }} />
        <Stack.Screen name="Agenda" component={AgendaScreen} options={{ title: 'Agenda' }} />
        <Stack.Screen name="SharePlans" component={SharePlansScreen} options={{ title: 'Share' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
        <Stack.Screen name="WorkerProfile" component={WorkerProfileScreen} options={{ title: 'About you' }} />
        <Stack.Screen
            name="ImportBackup"
            component={ImportBackupScreen}
            options={{ title: 'Import backup' }}
        />
        <Stack.Screen name="EraseData" component={EraseDataScreen} options={{ title: 'Erase all data' }} />
        <Stack.Screen name="Help" component={HelpScreen} options={{ title: 'Help' }} />
        <Stack.Screen name="HelpGuide" component={HelpGuideScreen} options={{ title: 'Guide' }} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} options={{ title: 'Video' }} />
    </>
);
