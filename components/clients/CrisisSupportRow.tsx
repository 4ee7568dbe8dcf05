import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RECORD_ICONS } from '../ui/recordIcons';

export function CrisisSupportRow({ clientId }: { clientId: string }): ReactNode {
    const navigation = useNavigation();
    return (
        <ListRow
            title="Crisis support"
            details={['Crisis plan, coping tools and 988']}
            leading={<IconTile {...RECORD_ICONS.crisis} />}
            onPress={() => navigation.navigate('CrisisSupport', { clientId })}
        />
    );
}
