import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Handout } from '@/domain/handout';
import { formatHandoutHtml } from '@/domain/handoutHtml';
import { formatHandoutText } from '@/domain/handoutText';
import { usePrintAction } from '@/hooks/usePrintAction';
import { useTextActions } from '@/hooks/useTextActions';
import { AppButton } from '../ui/AppButton';
import { ButtonRow } from '../ui/ButtonRow';

export function HandoutActions({ handout }: { handout: Handout }): ReactNode {
    const { copyText, shareText } = useTextActions();
    const { printHtml, isPrinting } = usePrintAction();
    return (
        <ButtonRow>
            <AppButton
                label="Copy"
                icon={Copy}
                variant="secondary"
                className="grow"
                onPress={() => copyText(formatHandoutText(handout))}
            />
            <AppButton
                label="Print"
                icon={Printer}
                variant="secondary"
                className="grow"
                isBusy={isPrinting}
                onPress={() => printHtml(formatHandoutHtml(handout))}
            />
            <AppButton
                label="Share"
                icon={Share}
                className="grow"
                onPress={() => shareText(formatHandoutText(handout))}
            />
        </ButtonRow>
    );
}
