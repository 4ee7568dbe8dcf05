import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from './classNames';

interface CardProps {
    children: ReactNode;
    className?: string;
}

/** A surface without padding: add `p-4` for free content, or use RowGroup for rows. */
export function Card({ children, className }: CardProps): ReactNode {
    return (
        <View className={joinClassNames('rounded-card border border-outline bg-surface', className)}>
            {children}
        </View>
    );
}

export function Separator(): ReactNode {
    return <View className="mx-4 h-px bg-separator" />;
}

/** A card of a bounded number of rows, with separators between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
    return (
        <Card>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={isValidElement(row) ? row.key : index}>
                    {index > 0 && <Separator />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

interface CardSegmentProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row of a virtualized list, drawn so that consecutive rows look like one RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
    return (
        <View
            className={joinClassNames(
                'border-x border-outline bg-surface',
                // The overlap hides the seam between rows whose heights are fractional.
                isFirst ? 'rounded-t-card border-t' : '-mt-px',
                isLast && 'rounded-b-card border-b',
            )}
        >
            {!isFirst && <Separator />}
            {children}
        </View>
    );
}
