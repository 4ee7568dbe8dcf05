import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { joinClassNames } from './classNames';

export function SectionHeading({ title, className }: { title: string; className?: string }): ReactNode {
    return (
        <AppText isHeading weight="medium" color="muted" className={joinClassNames('px-1 pt-2', className)}>
            {title}
        </AppText>
    );
}
