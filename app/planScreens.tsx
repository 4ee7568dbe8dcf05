import { CheckInFormScreen } from './checkIns/CheckInFormScreen';
import { CopingToolFormScreen } from './copingTools/CopingToolFormScreen';
import { CopingToolLibraryScreen } from './copingTools/CopingToolLibraryScreen';
import { CopingToolListScreen } from './copingTools/CopingToolListScreen';
import { CrisisSupportScreen } from './crisis/CrisisSupportScreen';
import { GoalEditorScreen } from './goals/GoalEditorScreen';
import { GoalListScreen } from './goals/GoalListScreen';
import { ResourceFormScreen } from './resources/ResourceFormScreen';
import { ResourceListScreen } from './resources/ResourceListScreen';
import { WrapScreen } from './wrap/WrapScreen';
import { Stack } from './stack';

/** One client's own plans. Client view can reach these and no others. */
export const planScreens = (
    <>
        <Stack.Screen name="GoalList" component={GoalListScreen} options={{ title: 'Goals' }} />
        <Stack.Screen
            name="GoalEditor"
            component={GoalEditorScreen}
            options={({ route }) => ({ title: route.params.goalId ? 'Goal' : 'New goal' })}
        />
        <Stack.Screen name="Wrap" component={WrapScreen} options={{ title: 'WRAP' }} />
        <Stack.Screen name="CheckInForm" component={CheckInFormScreen} options={{ title: 'Check-in' }} />
        <Stack.Screen
            name="CopingToolList"
            component={CopingToolListScreen}
            options={{ title: 'Coping Tools' }}
        />
        <Stack.Screen
            name="CopingToolForm"
            component={CopingToolFormScreen}
            options={({ route }) => ({ title: route.params.toolId ? 'Coping tool' : 'New coping tool' })}
        />
        <Stack.Screen
            name="CopingToolLibrary"
            component={CopingToolLibraryScreen}
            options={{ title: 'Starter tools' }}
        />
        <Stack.Screen name="ResourceList" component={ResourceListScreen} options={{ title: 'Resources' }} />
        <Stack.Screen
            name="ResourceForm"
            component={ResourceFormScreen}
            options={({ route }) => ({ title: route.params.resourceId ? 'Resource' : 'New resource' })}
        />
        <Stack.Screen
            name="CrisisSupport"
            component={CrisisSupportScreen}
            options={{ title: 'Crisis support' }}
        />
    </>
);
