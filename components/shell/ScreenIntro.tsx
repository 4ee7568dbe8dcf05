import { useContext, type ReactNode } from 'react';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import type { FloatingAction } from './FloatingButton';
import { ScreenTitleContext } from './screenTitle';
import { useHeaderActions, type HeaderAction } from './useHeaderActions';

export interface ScreenFrameProps {
    /** Says whose record this is. */
    subtitle?: string;
    /** The screen's own title block, for a screen whose header has no title. */
    heading?: ReactNode;
    headerActions?: HeaderAction[];
    floatingAction?: FloatingAction;
}

/** The top of a screen's content. At large text it holds the title, text actions and the floating action. */
export function ScreenIntro({
    subtitle,
    heading,
    headerActions = [],
    floatingAction,
}: ScreenFrameProps): ReactNode {
    const title = useContext(ScreenTitleContext);
    const isLargeText = useIsLargeText();
    useHeaderActions(headerActions);

    return (
        <>
            {heading}
            {isLargeText && !heading && (
                <AppText isHeading variant="title">
                    {title}
                </AppText>
            )}
            {subtitle && (
                <AppText variant="detail" color="muted" className="px-1">
                    {subtitle}
                </AppText>
            )}
            {isLargeText &&
                headerActions
                    .filter((action) => !action.icon)
                    .map((action) => <AppButton key={action.label} variant="secondary" {...action} />)}
            {isLargeText && floatingAction && <AppButton {...floatingAction} />}
        </>
    );
}
