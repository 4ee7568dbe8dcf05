import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AppointmentNotice } from '@/domain/appointmentNotice';
import type { PlanKind } from '@/domain/handout';
import type { GuideId } from '@/domain/help/guides';
import type { TutorialId } from '@/domain/help/tutorial';
import type { Note } from '@/domain/note';

/** An editor without its record's id creates a new record. */
export type RootStackParamList = {
    Caseload: undefined;
    ClientForm: { clientId?: string };
    ClientHub: { clientId: string };
    ClientHome: { clientId: string };
    GoalList: { clientId: string };
    GoalEditor: { clientId: string; goalId?: string };
    Wrap: { clientId: string };
    CheckInHistory: { clientId: string };
    /** date defaults to today. */
    CheckInForm: { clientId: string; date?: string };
    CopingToolList: { clientId: string };
    CopingToolForm: { clientId: string; toolId?: string };
    CopingToolLibrary: { clientId: string };
    ResourceList: { clientId: string };
    ResourceForm: { clientId: string; resourceId?: string };
    AppointmentList: { clientId: string };
    AppointmentDetail: { appointmentId: string; notices?: AppointmentNotice[] };
    AppointmentForm: { clientId: string; appointmentId?: string; repeatedAppointmentId?: string };
    NoteList: { clientId: string };
    NoteEditor: {
        clientId: string;
        noteId?: string;
        initialDetails?: Pick<Note, 'sessionDate' | 'startTime' | 'location'>;
    };
    NoteLog: undefined;
    Agenda: undefined;
    /** planKind limits the screen to one plan; without it the user selects any of them. */
    SharePlans: { clientId: string; planKind?: PlanKind };
    CrisisSupport: { clientId: string };
    Settings: undefined;
    WorkerProfile: undefined;
    ImportBackup: undefined;
    EraseData: undefined;
    Help: undefined;
    HelpGuide: { guideId: GuideId };
    Tutorial: { tutorialId: TutorialId };
};

type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;
